import {formatLeaveRange} from '@companion/core';
import type {IconName, Tone} from '@companion/ui';
import {amountOf, finalOutcomeOf, outcomeOf} from '../components/format';
import {decidingStep, type Approver} from '../state/turns';
import type {CardState} from './cardState';
import {t} from './i18n';

interface Note {
  icon: IconName;
  text: string;
  tone?: Tone;
}

function changeOf(card: CardState) {
  const {item, latest} = card;
  if (item !== latest) {
    const amount = amountOf(latest);
    return amount && amount !== amountOf(item)
      ? t('card.changedTo', {amount})
      : t('card.changedSinceDecided');
  }
  if (card.changedSinceSelected) {
    return t('card.changedSinceSelected');
  }
  return card.changedSinceOpened ? t('card.changedSinceOpened') : undefined;
}

/** The lines that only some cards have. */
export function notesOf(card: CardState, user: Approver, now: number) {
  const {item, awaiting} = card;
  const {leave} = item;
  const isPending = item.status === 'pending';
  const change = changeOf(card);
  const comment = decidingStep(item, user)?.comment;
  const notes: (Note | false | '' | null | undefined)[] = [
    leave && {
      icon: 'calendar',
      text: formatLeaveRange(leave),
    },
    isPending &&
      item.previousAttempt && {icon: 'withdraw', text: t('card.resubmitted')},
    card.waitsForAnswer && {
      icon: 'waiting',
      tone: 'primary',
      text: t('card.waitingForAnswer'),
    },
    awaiting
      ? {
          icon: 'send',
          tone: 'primary',
          text: t(`card.queued.${awaiting.action}`),
        }
      : !isPending && outcomeOf(item, user, now),
    change && {icon: 'alert', tone: 'waiting', text: change},
    comment && {icon: 'comment', text: comment},
    finalOutcomeOf(item),
  ];
  return notes.flatMap(note => note || []);
}
