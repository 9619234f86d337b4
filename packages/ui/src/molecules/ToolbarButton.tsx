import {View} from 'react-native';
import {Icon} from '../atoms/Icon';
import {Text} from '../atoms/Text';
import {Touchable} from '../atoms/Touchable';
import {FOOTER_TEXT_SCALE, radius, space} from '../theme/metrics';
import {themedStyles} from '../theme/theme';
import type {ButtonProps} from './Button';

interface ToolbarButtonProps extends Pick<
  ButtonProps,
  'label' | 'fullLabel' | 'icon' | 'onPress'
> {
  solid?: boolean;
}

/** A small button for a header or the line above a list. Its target is still full size. */
export function ToolbarButton({
  label,
  fullLabel = label,
  icon,
  solid,
  onPress,
}: ToolbarButtonProps) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={fullLabel}
      meaning={fullLabel}
      onPress={onPress}
      style={styles.target}>
      <View style={[styles.face, solid && styles.solid]}>
        {icon && <Icon name={icon} tone="primary" size={14} />}
        <Text
          variant="label"
          tone={solid ? 'onSolid' : 'primary'}
          maxFontSizeMultiplier={FOOTER_TEXT_SCALE}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles(({solid}) => ({
  target: {justifyContent: 'center'},
  face: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    padding: space.s,
  },
  solid: {
    marginEnd: space.s,
    paddingHorizontal: space.m,
    borderRadius: radius.control,
    backgroundColor: solid,
  },
}));
