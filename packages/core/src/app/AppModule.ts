import type {Feature} from '@companion/contract';
import type {IconName} from '@companion/ui';
import type {Slice} from '@reduxjs/toolkit';
import type {ComponentType} from 'react';
import type {
  DetailRoute,
  Routes,
  ScreenProps,
  TabRoutes,
} from '../navigation/routes';
import type {ErpClient} from '../network/ErpClient';
import type {AppThunk, RootState, Services} from '../session/store';
import type {UnsentWork} from '../storage/unsentRecords';

export interface ModuleTab {
  name: keyof TabRoutes;
  label: string;
  icon: IconName;
  component: ComponentType;
  selectCount?(state: RootState): number;
  /** Home opens on the first tab that says yes, or maybe. */
  isInitialTab?(): AppThunk<boolean | 'maybe'>;
  /** Resolves once the ERP has answered in this run. Unless the tab said yes, it is then asked again. */
  firstLoad?(): AppThunk<Promise<unknown>>;
}

/** All that the app knows of a feature. */
export interface AppModule {
  name: string;
  /** Its tab and Profile section show while the server offers one of these, or it holds unsent work. */
  features?: readonly Feature[];
  tab?: ModuleTab;
  screens?: {[Name in keyof Routes]?: ComponentType<ScreenProps<Name>>};
  /** Shown in place of Home when nobody is signed in, or the ERP blocks the app. */
  authScreens?: Record<'connect' | 'signIn' | 'blocked', ComponentType>;
  slices?: Pick<Slice, 'reducerPath' | 'reducer'>[];
  /** Mounted for as long as someone is signed in and screens can be opened. */
  Listener?: ComponentType;
  ProfileSection?: ComponentType;
  /** What removing an employee's data would lose. Read from storage, since they may be signed out. */
  listUnsent?(source: Pick<Services, 'stores'>): UnsentWork[];

  /** Loads what is stored and begins any ongoing work. It runs in the background task too. */
  start?(): AppThunk;
  /** One round of catching up, for the background task. */
  sync?(): AppThunk<Promise<unknown>>;
  /** Fetches what one of its screens would show, so that an alert about it opens offline. */
  prefetch?: {
    [Name in DetailRoute]?: (id: string) => AppThunk<Promise<unknown>>;
  };
  /** Deletes files that can be fetched again. */
  freeDiskSpace?(): AppThunk<Promise<void>>;
  /** Last calls to the ERP, with a client that outlives the session. Nobody waits for them. */
  beforeSignOut?(client: ErpClient): AppThunk<Promise<unknown>>;
}
