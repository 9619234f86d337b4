import type {UnsentWork} from '@companion/core';
import {t} from '../i18n';

/** Such as "2 decisions and 1 draft". */
export function nameWork(work: UnsentWork[]) {
  const byLabel = new Map<string, UnsentWork>();
  for (const part of work) {
    const key = part.label(1);
    const count = part.count + (byLabel.get(key)?.count ?? 0);
    byLabel.set(key, {...part, count});
  }
  return [...byLabel.values()]
    .map(({label, count}) => label(count))
    .reduce((one, other) => t('unsent.and', {one, other}));
}

/** A paragraph for each way in which work is unfinished. */
export const describeUnsent = (work: UnsentWork[]) =>
  (['notSent', 'unconfirmed', 'refused'] as const).flatMap(status => {
    const parts = work.filter(part => part.status === status);
    return parts.length > 0
      ? [t(`unsent.${status}`, {work: nameWork(parts)})]
      : [];
  });
