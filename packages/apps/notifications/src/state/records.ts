import {
  lenient,
  MAX_COMMENT_LENGTH,
  MAX_TITLE_LENGTH,
} from '@companion/contract';
import {
  erpClock,
  markStale,
  notifier,
  perSession,
  readStored,
  safeName,
  tryToStore,
  uniqueById,
  type AppThunk,
} from '@companion/core';
import {showToast} from '@companion/ui';
import * as z from 'zod';
import type {PushMessage} from '../api/PushChannel';
import {showAlert, showSummary, SUMMARY_ID} from '../api/systemNotifications';
import {
  changed,
  recordSchema,
  selectUnreadCount,
  type AlertRecord,
} from './alertsSlice';
import {KINDS} from './kinds';
import {isAbout, subjectOf, visibleSubject, type Subject} from './targets';

const RECORDS = 'alerts/records';
const MAX_RECORDS = 100;
// More than this at once become one summary.
const MAX_NOTIFICATIONS = 3;

// Of alerts that come together, the newest few are fetched. Their lists bring the rest.
const MAX_PREFETCHED = 10;

const clip = (text: string, length: number) =>
  [...text].slice(0, length).join('');

const toRecord = ({
  kind,
  refId,
  title,
  body,
  id = safeName(kind, refId, title, body),
  createdAt = new Date(erpClock.now()).toISOString(),
  isHistory = false,
}: PushMessage): AlertRecord => ({
  id,
  kind,
  refId,
  title: clip(title, MAX_TITLE_LENGTH),
  body: clip(body, MAX_COMMENT_LENGTH),
  createdAt,
  read: isHistory,
});

const newestFirst = (one: AlertRecord, other: AlertRecord) =>
  Date.parse(other.createdAt) - Date.parse(one.createdAt);

export const loadRecords =
  (): AppThunk =>
  (dispatch, _, {stores}) => {
    const records = readStored(
      stores.notes,
      RECORDS,
      z.array(lenient(recordSchema)),
    );
    dispatch(changed({records: records ?? []}));
  };

const save =
  (records: AlertRecord[]): AppThunk =>
  (dispatch, _, {stores}) => {
    tryToStore(stores.notes, RECORDS, records);
    dispatch(changed({records}));
  };

export const prefetching = perSession<{done?: Promise<unknown>}>(() => ({}));

/** Refreshes what alerts are about, whichever screen is in front, so that they open offline. */
const refreshSubjects =
  (news: AlertRecord[]): AppThunk =>
  (dispatch, _, {prefetch}) => {
    dispatch(markStale(...news.flatMap(({kind}) => KINDS[kind].topics)));
    const fetches = news
      .slice(-MAX_PREFETCHED)
      .map(subjectOf)
      .map(({screen, id}) => screen && prefetch(screen, id));
    const running = dispatch(prefetching);
    running.done = Promise.all([running.done, ...fetches]).then(() => {});
  };

export const receive =
  (messages: PushMessage[]): AppThunk<Promise<void>> =>
  async (dispatch, getState, {owner, lifetime}) => {
    const {records: known, muted} = getState().alerts;
    const fresh = uniqueById(messages.map(toRecord)).filter(
      ({id}) => !known.some(record => record.id === id),
    );
    if (fresh.length === 0 || lifetime.aborted) {
      return;
    }
    const records = [...[...fresh].reverse(), ...known]
      .sort(newestFirst)
      .slice(0, MAX_RECORDS);
    dispatch(save(records));

    // One that fell off the end is an old one, come again.
    const news = fresh.filter(alert => !alert.read && records.includes(alert));
    if (news.length > 0) {
      dispatch(refreshSubjects(news));
    }
    const seen = visibleSubject();
    const inSight = news.filter(alert => isAbout(alert, seen)).at(-1);
    if (inSight) {
      // The screen may fail to refresh, so the alert is read only because this says it.
      showToast({
        tone: 'primary',
        icon: KINDS[inSight.kind].icon,
        message: inSight.title,
      });
      dispatch(markRead(subjectOf(inSight)));
    }
    const wanted = news.filter(
      alert =>
        !muted.some(kind => kind === alert.kind) && !isAbout(alert, seen),
    );
    await Promise.allSettled(
      wanted.length > MAX_NOTIFICATIONS
        ? [showSummary(owner, selectUnreadCount(getState()))]
        : wanted.map(alert => showAlert(owner, alert)),
    );
  };

/** The alerts about one thing, or all of them. Their notifications go too. */
export const markRead =
  (subject?: Subject): AppThunk =>
  (dispatch, getState) => {
    const {records} = getState().alerts;
    const ids = records
      .filter(record => !record.read && (!subject || isAbout(record, subject)))
      .map(({id}) => id);
    if (ids.length === 0) {
      return;
    }
    dispatch(
      save(
        records.map(record =>
          ids.includes(record.id) ? {...record, read: true} : record,
        ),
      ),
    );
    const gone = selectUnreadCount(getState()) ? ids : [...ids, SUMMARY_ID];
    void Promise.allSettled(gone.map(id => notifier.dismiss(id)));
  };
