import type {Problem} from '@companion/contract';

/** Thrown by any rule; the API answers it as problem details. */
export class Refusal extends Error {
  /** In seconds. */
  retryAfter?: number;

  constructor(
    readonly status: number,
    readonly reason: string,
    detail: string,
    readonly current: Pick<Problem, 'item' | 'request'> = {},
  ) {
    super(detail);
  }
}

export function found<Value>(value: Value | undefined, what: string) {
  if (value === undefined) {
    throw new Refusal(404, 'notFound', `There is no such ${what}.`);
  }
  return value;
}
