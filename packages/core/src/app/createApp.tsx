import {
  Button,
  Page,
  EmptyState,
  Screen,
  ThemeProvider,
  Toasts,
} from '@companion/ui';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import {Provider} from 'react-redux';
import {CrashBoundary} from '../components/CrashBoundary';
import {scheduleBackgroundTask} from '../device/backgroundTask';
import {notifier} from '../device/notifier';
import {filesModule} from '../files/filesModule';
import {t} from '../i18n';
import {Navigator} from '../navigation/Navigator';
import type {Resolver} from '../session/CompanyConnection';
import {SessionContext, useSession, useSessionState} from '../session/hooks';
import {Session} from '../session/Session';
import type {AppModule} from './AppModule';

function CurrentPhase() {
  const session = useSession();
  const state = useSessionState();
  const authScreens = session.modules.find(
    module => module.authScreens,
  )?.authScreens;

  switch (state.phase) {
    case 'starting':
      return <Screen />;
    case 'broken':
      return (
        <Screen>
          <Page centered>
            <EmptyState
              icon="lock"
              tone="danger"
              title={t('startFailed')}
              message={t('startFailedHint')}>
              <Button label={t('retry')} onPress={session.start} />
            </EmptyState>
          </Page>
        </Screen>
      );
    case 'connect':
      return authScreens && <authScreens.connect />;
    case 'signIn':
      return authScreens && <authScreens.signIn />;
    case 'signedIn':
      return (
        <Provider store={state.workspace.store}>
          {state.block ? authScreens && <authScreens.blocked /> : <Navigator />}
          <Toasts />
        </Provider>
      );
  }
}

/** Puts modules together into an app. */
export function createApp(resolver: Resolver, modules: AppModule[]) {
  const session = new Session(resolver, [filesModule, ...modules]);

  function App() {
    return (
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ThemeProvider>
          <SessionContext value={session}>
            <CrashBoundary>
              <CurrentPhase />
            </CrashBoundary>
          </SessionContext>
        </ThemeProvider>
      </SafeAreaProvider>
    );
  }

  /** For `AppRegistry`. The stored session is read while React sets up, not after a blank frame. */
  function startApp() {
    void session.start();
    return App;
  }

  /** The system can start the app with no screen, so this is called from the entry file. */
  function listenInBackground() {
    notifier.listenInBackground();
    scheduleBackgroundTask(async () => {
      await session.start();
      await session.sync();
    });
  }

  return {App, startApp, listenInBackground, session};
}
