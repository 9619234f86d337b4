// U+2800 is the empty Braille cell.
const VISIBLE = /[^\s\p{Cc}\p{Default_Ignorable_Code_Point}\u2800]/u;

/** Nothing in it can be seen: spaces, zero-width characters and the like. */
export const isBlank = (text: string) => !VISIBLE.test(text);

/** Length as people count it: outer spaces don't count, and an emoji is one. */
export const textLength = (text: string) =>
  isBlank(text) ? 0 : Array.from(text.trim()).length;

export function textProblem(
  text: string,
  max: number,
  {required = false} = {},
) {
  const length = textLength(text);
  if (length > max) {
    return 'tooLong';
  }
  return required && length === 0 ? 'required' : undefined;
}
