const MAX_NAME_CODE_POINTS = 60;
// Separators, what some file systems refuse, and marks that reorder the text around them.
// eslint-disable-next-line no-control-regex
const NOT_IN_A_NAME = /[\x00-\x1f\x7f/\\:*?"<>|%#\u202a-\u202e\u2066-\u2069]+/g;

export function segmentsOf(path: string): string[] {
  const segments = path.split('/').filter(Boolean);
  if (segments.some(segment => segment === '.' || segment === '..')) {
    throw new Error(`The path "${path}" leaves its folder.`);
  }
  return segments;
}

/** The ending comes from the type, so a name can never make a PDF or an image pass for a program. */
export function sharedFileName(title: string, type: string): string {
  const ending = /\/([a-z]+)/.exec(type.toLowerCase())?.[1] ?? 'pdf';
  const plain = title
    .replace(/\.(pdf|jpe?g|png|gif|webp|hei[cf])$/i, '')
    .replace(NOT_IN_A_NAME, '-')
    .replace(/^[\s.-]+/, '');
  const stem = [...plain].slice(0, MAX_NAME_CODE_POINTS).join('').trim();
  return `${stem || 'document'}.${ending}`;
}
