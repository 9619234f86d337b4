import {
  Button,
  Page,
  Placard,
  Screen,
  ThemeProvider,
  Toasts,
} from '@companion/ui';
import {useEffect} from 'react';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import {Provider} from 'react-redux';
import {CrashBoundary} from '../components/CrashBoundary';
import {scheduleBackgroundTask} from '../device/backgroundTask';
import {notifier} from '../device/notifier';
import {t} from '../i18n';
import {Navigator} from '../navigation/Navigator';
import type {Resolver} from '../session/CompanyLink';
import {SessionContext, useSession, useSessionState} from '../session/hooks';
import {Session} from '../session/Session';
import type {AppModule} from './AppModule';

function CurrentPhase() {
  const session = useSession();
  const state = useSessionState();
  const gates = session.modules.find(module => module.gates)?.gates;
  useEffect(() => {
    void session.start();
  }, [session]);

  switch (state.phase) {
    case 'starting':
      return <Screen />;
    case 'broken':
      return (
        <Screen>
          <Page centered>
            <Placard
              icon="lock"
              tone="danger"
              title={t('startFailed')}
              message={t('startFailedHint')}>
              <Button label={t('retry')} onPress={session.start} />
            </Placard>
          </Page>
        </Screen>
      );
    case 'connect':
      return gates && <gates.connect />;
    case 'signIn':
      return gates && <gates.signIn />;
    case 'signedIn':
      return (
        <Provider store={state.workspace.store}>
          {state.block ? gates && <gates.blocked /> : <Navigator />}
          <Toasts />
        </Provider>
      );
  }
}

/** Puts modules together into an app. */
export function createApp(resolver: Resolver, modules: AppModule[]) {
  const session = new Session(resolver, modules);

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

  /** The system can start the app with no screen, so this is called from the entry file. */
  function listenInBackground() {
    notifier.listenInBackground();
    scheduleBackgroundTask(async () => {
      await session.start();
      await session.sync();
    });
  }

  return {App, listenInBackground, session};
}
