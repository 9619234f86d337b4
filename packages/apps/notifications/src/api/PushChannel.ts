import type {Alert} from '@companion/contract';
import type {Failure, Services} from '@companion/core';

type Unsubscribe = () => void;

/** What an alert is about. */
export type AlertTarget = Pick<Alert, 'kind' | 'refId'>;

export interface PushMessage
  extends
    Omit<Alert, 'id' | 'createdAt'>,
    Partial<Pick<Alert, 'id' | 'createdAt'>> {
  /** From before this phone signed in: listed as read, and not announced. */
  isHistory?: boolean;
}

/** How an attempt to fetch alerts went. */
export interface FeedStatus {
  failure?: Failure;
  /** Alerts that were skipped because they broke their schema. */
  unreadable?: number;
}

/** How one employee's alerts reach this phone. */
export interface PushChannel {
  requestPermission(): Promise<boolean>;
  getDeviceToken(): Promise<string>;
  /** Give messages that came together in one call. It resolves once they are stored and shown. */
  onMessage(
    listener: (...messages: PushMessage[]) => Promise<void>,
  ): Unsubscribe;
  /** Each tap once, including one from before anyone listened. A tap on a summary has no target. */
  onOpen(listener: (target?: AlertTarget) => void): Unsubscribe;
  /** For a channel that has to ask. Called after sign-in, on pull-to-refresh and in the background task. */
  catchUp?(options?: {byUser?: boolean}): Promise<void>;
  /** For a channel that has to ask. Reports each answer and each failure. */
  onStatus?(listener: (status: FeedStatus) => void): Unsubscribe;
}

/** Called each time a session begins. */
export type OpenPushChannel = (services: Services) => PushChannel;
