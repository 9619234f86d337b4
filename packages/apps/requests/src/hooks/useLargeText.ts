import {useTextScale} from '@companion/ui';

/** From here on, what stood side by side has to stack. */
export const useLargeText = () => useTextScale() > 1.3;
