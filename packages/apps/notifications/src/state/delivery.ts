import {
  alertKindSchema,
  hasFeature,
  routes,
  type AlertKind,
} from '@companion/contract';
import {
  notifier,
  perSession,
  readStored,
  tryToStore,
  retryIfDiskFull,
  type AppThunk,
  type ErpClient,
} from '@companion/core';
import * as z from 'zod';
import {startDeviceRegistration} from '../api/deviceRegistration';
import type {OpenPushChannel, PushChannel} from '../api/PushChannel';
import {changed, selectWantedKinds} from './alertsSlice';
import {loadFeedStatus, noteFeedStatus} from './feedStatus';
import {loadRecords, prefetching, receive} from './records';

const MUTED = 'alerts/muted';
const HAS_ASKED = 'alerts/asked';

/** Empty until `startDelivery` has run. */
export const delivery = perSession<{channel?: PushChannel}>(() => ({}));

export const startDelivery =
  (openChannel: OpenPushChannel): AppThunk =>
  (dispatch, getState, services) => {
    const {stores, lifetime, onWake, watch} = services;
    const muted = readStored(stores.notes, MUTED, z.array(alertKindSchema));
    dispatch(changed({muted: muted ?? []}));
    dispatch(loadRecords());
    dispatch(loadFeedStatus());

    const channel = openChannel(services);
    const subscriptions = [
      channel.onMessage((...messages) => dispatch(receive(messages))),
      channel.onStatus?.(status => dispatch(noteFeedStatus(status))),
    ];
    lifetime.addEventListener('abort', () =>
      subscriptions.forEach(unsubscribe => unsubscribe?.()),
    );
    dispatch(delivery).channel = channel;
    const register = startDeviceRegistration(services, channel, () =>
      selectWantedKinds(getState()),
    );
    watch(state => selectWantedKinds(state).join(), register);
    onWake(() => dispatch(checkPermission()));
  };

/** Resolves once what the alerts are about is fetched too, since the background task ends then. */
export const syncAlerts =
  (options?: {byUser: boolean}): AppThunk<Promise<void>> =>
  async dispatch => {
    await dispatch(delivery).channel?.catchUp?.(options);
    await dispatch(prefetching).done;
  };

export const removeDevice =
  (client: ErpClient): AppThunk<Promise<void>> =>
  async (dispatch, _, {employee}) => {
    const token = await dispatch(delivery).channel?.getDeviceToken();
    if (token && hasFeature(employee, 'alerts')) {
      await client.call(routes.removeDevice, {params: {token}});
    }
  };

/** Rejects, and changes nothing, if the choice cannot be stored. */
export const setWanted =
  (kind: AlertKind, isWanted: boolean): AppThunk<Promise<void>> =>
  (dispatch, getState, services) =>
    retryIfDiskFull(services, () => {
      const others = getState().alerts.muted.filter(other => other !== kind);
      const muted = isWanted ? others : [...others, kind];
      services.stores.notes.set(MUTED, JSON.stringify(muted));
      dispatch(changed({muted}));
    });

export const checkPermission = (): AppThunk => dispatch => {
  notifier.isPermitted().then(
    isPermitted => dispatch(changed({isPermitted})),
    () => {},
  );
};

/** Once for each sign-in: Android would show its prompt again at the next start. */
export const askPermission =
  (): AppThunk<Promise<void>> => async (dispatch, _, services) => {
    const {notes} = services.stores;
    if (!readStored(notes, HAS_ASKED, z.boolean())) {
      await dispatch(delivery)
        .channel?.requestPermission()
        .then(
          () => tryToStore(notes, HAS_ASKED, true),
          () => {},
        );
    }
    dispatch(checkPermission());
  };
