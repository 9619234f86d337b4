import {found} from '@companion/server';

/** The answer of a method that an adapter may leave out, or a 404 if it has. */
export const offered = async <Answer>(answer: Promise<Answer> | undefined) =>
  found(answer, 'feature in this ERP');
