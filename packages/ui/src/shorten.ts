/** Drops the middle of a message that quotes something absurdly long. Its end is usually the outcome. */
export function shorten(text: string, maxLength: number) {
  if (text.length <= maxLength) {
    return text;
  }
  const half = Math.floor(maxLength / 2);
  // Without half an emoji at either cut.
  const start = text.slice(0, half).replace(/[\ud800-\udbff]$/, '');
  const end = text.slice(-half).replace(/^[\udc00-\udfff]/, '');
  return `${start}…${end}`;
}
