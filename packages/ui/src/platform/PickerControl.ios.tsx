import {Picker} from '@react-native-picker/picker';
import {useState} from 'react';
import {Icon} from '../atoms/Icon';
import {Text} from '../atoms/Text';
import {Touchable} from '../atoms/Touchable';
import {t} from '../i18n';
import {Button} from '../molecules/Button';
import {Sheet} from '../organisms/Sheet';
import {usePalette} from '../theme/theme';
import {pickerStyles, type PickerControlProps} from './pickerShared';

// On iOS the picker is a tall wheel, so it waits in a sheet.
export function PickerControl({
  label,
  shown,
  options,
  value,
  onChange,
  style,
}: PickerControlProps) {
  const [isOpen, setOpen] = useState(false);
  const {text} = usePalette();
  const close = () => setOpen(false);
  return (
    <>
      <Touchable
        aria-label={label}
        aria-valuetext={shown}
        onPress={() => setOpen(true)}
        style={[style, pickerStyles.face]}>
        <Text numberOfLines={4} tone={value ? undefined : 'muted'}>
          {shown}
        </Text>
        <Icon name="down" />
      </Touchable>
      {isOpen && (
        <Sheet
          title={label}
          onClose={close}
          footer={<Button look="solid" label={t('done')} onPress={close} />}>
          <Picker
            accessibilityLabel={label}
            selectedValue={value}
            onValueChange={next => onChange(next)}
            itemStyle={{color: text}}>
            {options.map(option => (
              <Picker.Item key={option.value} {...option} />
            ))}
          </Picker>
        </Sheet>
      )}
    </>
  );
}
