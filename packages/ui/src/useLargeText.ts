import {useTextScale} from './platform/textScale';

/** Whether text is so large that things side by side, or fixed in place, leave too little room. */
export const useLargeText = () => useTextScale() > 1.3;
