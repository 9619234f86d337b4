import {Refusal} from './refusal';

export const writeCursor = (...parts: (string | number)[]) =>
  Buffer.from(parts.join(' ')).toString('base64url');

/** The groups of `shape`, which matches the cursor's parts joined by spaces. */
export function readCursor(cursor: string, shape: RegExp) {
  const parts = shape.exec(Buffer.from(cursor, 'base64url').toString());
  if (!parts) {
    throw new Refusal(400, 'badCursor', 'The cursor is not one of ours.');
  }
  return parts.slice(1);
}
