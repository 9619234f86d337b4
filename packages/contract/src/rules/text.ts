/** Length as people count it: outer spaces don't count, and an emoji is one. */
export const textLength = (text: string) => Array.from(text.trim()).length;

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
