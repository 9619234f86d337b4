/** Length as people count it: outer spaces don't count, and an emoji is one. */
export const textLength = (text: string) => Array.from(text.trim()).length;
