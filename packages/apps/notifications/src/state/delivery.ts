import {alertKindSchema, routes, type AlertKind} from '@companion/contract';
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
import {loadRecords, receive} from './records';

const MUTED = 'alerts/muted';
const HAS_ASKED = 'alerts/asked';

/** Empty until `startDelivery` has run. */
export const delivery = perSession<{channel?: PushChannel; register?(): void}>(
  () => ({}),
);

export const startDelivery =
  (openChannel: OpenPushChannel): AppThunk =>
  (dispatch, getState, services) => {
    const {stores, lifetime, onWake} = services;
    const muted = readStored(stores.notes, MUTED, z.array(alertKindSchema));
    dispatch(changed({muted: muted ?? []}));
    dispatch(loadRecords());

    const channel = openChannel(services);
    const stopListening = channel.onMessage((...messages) =>
      dispatch(receive(messages)),
    );
    lifetime.addEventListener('abort', () => stopListening());
    Object.assign(dispatch(delivery), {
      channel,
      register: startDeviceRegistration(services, channel, () =>
        selectWantedKinds(getState()),
      ),
    });
    onWake(() => dispatch(checkPermission()));
  };

export const syncAlerts = (): AppThunk<Promise<void>> => async dispatch =>
  dispatch(delivery).channel?.catchUp?.();

export const removeDevice =
  (client: ErpClient): AppThunk<Promise<void>> =>
  async dispatch => {
    const token = await dispatch(delivery).channel?.getDeviceToken();
    if (token) {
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
      dispatch(delivery).register?.();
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
