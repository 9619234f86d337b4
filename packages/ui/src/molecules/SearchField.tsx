import {memo, useState} from 'react';
import {TextInput, View} from 'react-native';
import {Icon} from '../atoms/Icon';
import {t} from '../i18n';
import {radius, space, TOUCH_TARGET} from '../theme/metrics';
import {themedStyles, usePalette} from '../theme/theme';
import {useFieldStyles} from './Field';
import {IconButton} from './IconButton';

interface SearchFieldProps {
  label: string;
  placeholder: string;
  value: string;
  maxLength: number;
  onChangeText(text: string): void;
}

const ClearButton = memo(
  ({onChangeText}: Pick<SearchFieldProps, 'onChangeText'>) => (
    <IconButton
      icon="close"
      tone="neutral"
      label={t('clearSearch')}
      onPress={() => onChangeText('')}
    />
  ),
);

export const SearchField = memo(({label, ...input}: SearchFieldProps) => {
  const styles = useStyles();
  const field = useFieldStyles();
  const [isFocused, setFocused] = useState(false);
  return (
    <View style={[styles.frame, isFocused && field.focused]}>
      <Icon name="search" />
      <TextInput
        role="searchbox"
        aria-label={label}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        placeholderTextColor={usePalette().muted}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={[field.text, styles.input]}
        {...input}
      />
      {input.value !== '' && <ClearButton onChangeText={input.onChangeText} />}
    </View>
  );
});

const useStyles = themedStyles(({page, line}) => ({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: space.l,
    borderWidth: 1,
    borderRadius: radius.pill,
    borderColor: line,
    backgroundColor: page,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
}));
