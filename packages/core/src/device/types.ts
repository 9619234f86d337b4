// What each device file provides. The phone file and its `.web` twin both declare this type.
import type {DeviceRegistration, SignInSettings} from '@companion/contract';

type Unsubscribe = () => void;

export interface Build {
  platform: DeviceRegistration['platform'];
  /** True in debug and preview builds only. */
  allowsLoopbackHttp: boolean;
}

/** The keychain. Writes land in the order they were asked for. */
export interface Secrets {
  read(name: string): Promise<string | undefined>;
  write(name: string, value: string): Promise<void>;
  remove(name: string): Promise<void>;
}

/** Encrypted and synchronous: `set` has stored the value when it returns, or it throws. */
export interface KeyValueStore {
  get(key: string): string | undefined;
  set(key: string, value: string): void;
  remove(key: string): void;
  keys(): string[];
  clear(): void;
}

/** Each name is a file of its own, so damage to one leaves the others whole. */
export type OpenKeyValueStore = (
  name: string,
  ifDamaged?: 'recover' | 'discard',
) => Promise<KeyValueStore>;

/** Whether opening it with `discard` would lose something. It is slow, and for one use of each name. */
export type IsKeyValueStoreDamaged = (name: string) => Promise<boolean>;

export type ListKeyValueStores = () => Promise<string[]>;

/** Only for a name that is never opened again: the library would go on writing to the deleted file. */
export type DeleteKeyValueStore = (name: string) => Promise<void>;

export type Authorization =
  | {
      outcome: 'granted';
      code: string;
      codeVerifier: string;
      redirectUri: string;
      /** The answer's `iss`, which not every provider sends. */
      issuer?: string;
    }
  | {outcome: 'cancelled'}
  // The provider's `access_denied`, with its own words if it gave any.
  | {outcome: 'denied'; description: string};

/** Opens the company's login page, which always asks for credentials. */
export type Authorize = (settings: SignInSettings) => Promise<Authorization>;

export interface KeyPins {
  /** Replaces the whole set. */
  install(pinsByHost: Record<string, string[]>): Promise<void>;
  onMismatch(listener: (host: string) => void): Unsubscribe;
}

export interface PickedFile {
  /** Temporary: pass it to `Files.keep`, which takes it away. */
  uri: string;
  name: string;
  type: string;
  size: number;
}

/** Files that outlive restarts and updates and stay out of backups, by relative path. */
export interface Files {
  /** Makes the folders, and leaves either the whole file or none. */
  write(path: string, content: Blob): Promise<void>;
  keep(picked: PickedFile, path: string): Promise<void>;
  /** Undefined if there is no such file. */
  size(path: string): Promise<number | undefined>;
  /** The names in a folder; none if it is missing. */
  list(folder: string): Promise<string[]>;
  /** Removes a file, or a folder with all it holds. A missing one is no error. */
  remove(path: string): Promise<void>;
  /** A multipart body that holds this one file. */
  toForm(
    part: string,
    file: {path: string; name: string; type: string},
  ): Promise<FormData>;
}

/** Each resolves to undefined when the user cancels, and rejects with a `PickerError`. */
export interface Pickers {
  /** A PDF or an image, as it is. An image over `maxImageBytes` becomes a JPEG that fits. */
  document(maxImageBytes: number): Promise<PickedFile | undefined>;
  /** A JPEG of at most `maxBytes`. */
  photo(
    source: 'camera' | 'library',
    maxBytes: number,
  ): Promise<PickedFile | undefined>;
}

export interface PdfViewHandle {
  goToPage(page: number): void;
}

/** Fills its parent. Pages are numbered from 1, scroll vertically and fit the width at zoom 1. */
export interface PdfViewProps {
  ref?: React.Ref<PdfViewHandle>;
  path: string;
  label: string;
  initialPage: number;
  /** From 1 to 4. */
  zoom: number;
  password?: string;
  onLoad(pageCount: number): void;
  onPageChange(page: number): void;
  onZoomChange(zoom: number): void;
  onError(cause: 'password' | 'damaged'): void;
}

/** An address that `<Image>` can show a stored file by. */
export type UseFileUri = (path: string | undefined) => string | undefined;

/** Offers a stored PDF or image to the system's share sheet, under a name that is only ever a name. */
export type ShareFile = (file: {
  path: string;
  name: string;
  type: string;
}) => Promise<void>;

export interface Connection {
  online: boolean;
  metered: boolean;
}

export interface Connectivity {
  /** The same object until something changes. */
  current(): Connection;
  subscribe(listener: () => void): Unsubscribe;
}

export interface SystemNotification {
  id: string;
  title: string;
  body: string;
  data: Record<string, string>;
}

export interface Notifier {
  requestPermission(): Promise<boolean>;
  isPermitted(): Promise<boolean>;
  openSettings(): Promise<void>;
  /** Showing an id again replaces it. */
  show(notification: SystemNotification): Promise<void>;
  /** Removes one notification, or all of them. */
  dismiss(id?: string): Promise<void>;
  setBadge(count: number): Promise<void>;
  /** Each tap once, including one that started the app before anyone listened. */
  onTap(listener: (data: Record<string, string>) => void): Unsubscribe;
  /** Called once from the entry file, outside React. */
  listenInBackground(): void;
}

/** Called once from the entry file. The system runs the task now and then while the app is not open. */
export type ScheduleBackgroundTask = (task: () => Promise<void>) => void;
