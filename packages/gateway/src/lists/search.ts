import {matchesSearch} from '@companion/contract';
import {checkSearch} from '@companion/server';

/** The contract's own rule, and not one in SQL, so that the phone finds the same rows offline. */
export function searchFilter(q: string) {
  checkSearch(q);
  const matches = matchesSearch(q);
  return ({searchTexts}: {searchTexts: Array<string | null> | null}) =>
    matches(searchTexts ?? []);
}
