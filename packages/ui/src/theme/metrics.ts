/** The least that a finger can be asked to hit. */
export const TOUCH_TARGET = 48;

export const space = {xs: 4, s: 8, m: 12, l: 16, xl: 24} as const;

export const radius = {control: 7, card: 14, sheet: 16, pill: 24} as const;

/** Text in a footer grows less than the rest, or it would leave no room for the page. */
export const FOOTER_TEXT_SCALE = 1.3;
