import {Text} from '../atoms/Text';
import {radius, space} from '../theme/metrics';
import type {Tone} from '../theme/palettes';
import {toneStyles} from '../theme/toneStyles';

export function Badge({label, tone}: {label: string; tone: Tone}) {
  return (
    <Text variant="label" tone={tone} style={useStyles()[tone]}>
      {label}
    </Text>
  );
}

const useStyles = toneStyles(({fill, strong}) => ({
  borderWidth: 2,
  borderRadius: radius.control,
  borderColor: strong,
  paddingHorizontal: space.s,
  overflow: 'hidden',
  backgroundColor: fill,
}));
