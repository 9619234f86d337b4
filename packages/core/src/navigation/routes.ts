import type {RequestKind} from '@companion/contract';
import {
  createNavigationContainerRef,
  type NavigatorScreenParams,
} from '@react-navigation/native';
import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import type {FileSource} from '../files/sources';

export type TabRoutes = Record<
  'Approvals' | 'Requests' | 'Notifications' | 'Profile',
  undefined
>;

/** Every screen that one module can open in another. */
export type Routes = {
  Home: NavigatorScreenParams<TabRoutes> | undefined;
  ApprovalDetail: {id: string};
  /** The screen itself sets `id`, to the document that it shows. */
  ApprovalReview: {id?: string} | undefined;
  PdfViewer: {id: string};
  FileViewer: {file: FileSource};
  RequestDetail: {id: string};
  RequestForm: {kind: RequestKind; localId: string; initialValues?: object};
};

/** The screens that an alert can open. */
export type DetailRoute = 'ApprovalDetail' | 'RequestDetail';

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<
  Routes,
  Name
>;

/** For opening a screen from outside one, such as from a toast or an alert. */
export const appNavigation = createNavigationContainerRef<Routes>();
