import type {ApprovalItem} from '@companion/contract';
import {useNow, useServices} from '@companion/core';
import {Notice} from '@companion/ui';
import {t} from '../i18n';
import {outcomeOf} from './format';

/** Why an item can no longer be decided, as far as the phone knows. */
export function ClosedNotice({
  item,
  inFooter,
}: {
  item: ApprovalItem;
  inFooter?: boolean;
}) {
  const outcome = outcomeOf(item, useServices().employee, useNow());
  const look =
    item.status === 'withdrawn'
      ? ({
          tone: 'withdrawn',
          icon: 'withdraw',
          message: t('detail.withdrawn'),
        } as const)
      : ({
          tone: 'waiting',
          message: outcome
            ? t('detail.closedElsewhereBy', {outcome: outcome.text})
            : t('detail.closedElsewhere'),
        } as const);
  return <Notice {...look} announced={inFooter} inFooter={inFooter} />;
}
