import {alertSchema, lenient, type Alert} from '@companion/contract';
import {notifier} from '@companion/core';
import {t} from '../i18n';
import type {AlertTarget} from './PushChannel';

export const SUMMARY_ID = 'summary';

const targetSchema = lenient(alertSchema.pick({kind: true, refId: true}));

/** In the app's own words: the ERP's may hold a name or an amount, which iOS would show on the lock screen. */
export const showAlert = (owner: string, {id, kind, refId}: Alert) =>
  notifier.show({
    id,
    title: t(`${kind}.title`),
    body: t(`${kind}.body`),
    data: {owner, kind, refId},
  });

export const showSummary = (owner: string, unread: number) =>
  notifier.show({
    id: SUMMARY_ID,
    title: t('summary.title', {count: unread}),
    body: t('summary.body'),
    data: {owner},
  });

/** A notification that was meant for someone else opens nothing. */
export const onOwnTap = (
  owner: string,
  listener: (target?: AlertTarget) => void,
) =>
  notifier.onTap(data => {
    if (data.owner === owner) {
      listener(targetSchema.safeParse(data).data);
    }
  });
