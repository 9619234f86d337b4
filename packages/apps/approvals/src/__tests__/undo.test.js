import {configureStore} from '@reduxjs/toolkit';
import {AccessibilityInfo} from 'react-native';
import {outboxSlice} from '../state/outboxSlice';
import {offerUndo} from '../state/undo';

beforeAll(() => jest.useFakeTimers());
afterAll(() => jest.useRealTimers());

test.each([
  [5000, false],
  [20_000, true],
])('Undo lasts %i ms (screen reader: %s)', async (ms, isOn) => {
  jest
    .spyOn(AccessibilityInfo, 'isScreenReaderEnabled')
    .mockResolvedValue(isOn);
  const extraArgument = {watch() {}, lifetime: new AbortController().signal};
  const store = configureStore({
    reducer: {outbox: outboxSlice.reducer},
    middleware: defaults => defaults({thunk: {extraArgument}}),
  });
  store.dispatch(
    offerUndo([
      {clientId: 'one', action: 'approve', item: {docNumber: 'PO-1'}},
    ]),
  );

  await jest.advanceTimersByTimeAsync(ms - 1);
  expect(store.getState().outbox.held).toEqual(['one']);
  await jest.advanceTimersByTimeAsync(1);
  expect(store.getState().outbox.held).toEqual([]);
});
