import {Icon} from '../atoms/Icon';
import {Touchable} from '../atoms/Touchable';
import {useToastHeight} from '../organisms/Toasts';
import {space} from '../theme/metrics';
import {themedStyles, usePalette} from '../theme/theme';

/** The floating action button of a list. It rises above a toast. */
export function Fab({label, onPress}: {label: string; onPress(): void}) {
  const toastHeight = useToastHeight();
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[
        useStyles().button,
        toastHeight > 0 && {marginBottom: toastHeight + space.l},
      ]}>
      <Icon name="plus" size={26} color={usePalette().onSolid} />
    </Touchable>
  );
}

const useStyles = themedStyles(({solid, shadow}) => ({
  button: {
    position: 'absolute',
    end: space.l,
    bottom: space.l,
    width: 56,
    height: 56,
    borderRadius: 28,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: solid,
    boxShadow: shadow,
  },
}));
