// Runs the whole app on its phone files, against the demo ERP.
import {PAGE_SIZE} from '@companion/contract';
import {createApp, pause} from '@companion/core';
import {
  act,
  configure,
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import {FlatList} from 'react-native';
import {modules as appModules} from '../src/App';
import {startDemoErp} from './demoErp';
import {phone} from './native/phone';
import {storeSession} from './storeSession';

configure({asyncUtilTimeout: 20_000});

// A test may hold one of the first calls.
const FIRST_SYNC_WAIT_MS = 2000;

export const press = async (name, role = 'button') =>
  fireEvent.press(await screen.findByRole(role, {name}));
export const openTab = name => press(new RegExp(`^${name}`), 'tab');
export const type = async (label, text) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);
export const setOnline = online =>
  act(async () => phone.setConnection({online}));
export const foreground = () => act(async () => phone.setAppState('active'));
/** The props of the list that was opened last. */
export const shownList = () =>
  screen.UNSAFE_getAllByType(FlatList).at(-1).props;
export const scrollTo = y =>
  act(async () => shownList().onScroll({nativeEvent: {contentOffset: {y}}}));
export async function scrollThrough(pages) {
  await scrollTo(10_000);
  for (let page = 1; page <= pages; page++) {
    await waitFor(() =>
      expect(shownList().data).toHaveLength(page * PAGE_SIZE),
    );
    if (page < pages) {
      shownList().onEndReached();
    }
  }
}

/** Call it at the top of a test file. Each test gets a new phone and a freshly seeded ERP. */
export function setUpApp(modules = appModules) {
  let running;
  function create(resolver = {url: `${app.erp.origin}/resolver`, pins: []}) {
    running = createApp(resolver, modules);
    app.session = running.session;
    running.listenInBackground();
  }
  const onHome = () => screen.findByRole('tab', {name: /^Profile/});
  const app = {
    /** Starts the app from what the phone has stored. */
    async launch(resolver) {
      create(resolver);
      const App = running.startApp();
      render(<App />);
      await act(running.session.start);
    },
    /** Ends the app with no chance to tidy up. */
    kill() {
      const stored = phone.snapshot();
      if (running) {
        screen.unmount();
        running.session.stop();
        running = undefined;
      }
      phone.restore(stored);
    },
    async restart() {
      app.kill();
      await app.launch();
    },
    async connect(code = 'DEMO') {
      await type('Company code or server address', code);
      await press('Continue');
    },
    /** From the Sign In screen. */
    async signIn(account) {
      phone.onLogin(() => app.erp.logIn(account));
      await press('Sign in');
    },
    /** The ERP stops taking the session's tokens. The app learns of it at its next call. */
    async revokeSession() {
      await app.office.revokeRefreshTokens();
      await app.office.expireAccessTokens();
    },
    /** The same, until the app has noticed. */
    async endSession() {
      await app.revokeSession();
      await foreground();
      await screen.findByText('Your session has ended. Sign in again.');
    },
    /** What the ERP has been asked on one route, oldest first. */
    callsTo: async route =>
      (await app.office.log()).filter(call => call.route === route),
    /** Starts on Home, signed in and with the first lists fetched, as after a background task. */
    async open(account = 'Approver') {
      await storeSession(app.erp, account);
      create();
      await app.session.start();
      const waited = new AbortController();
      await Promise.race([
        app.session.sync(),
        pause(FIRST_SYNC_WAIT_MS, waited.signal),
      ]);
      waited.abort();
      render(<running.App />);
      await onHome();
    },
    /** From a fresh install to Home, through Company Connect and Sign In. */
    async openBySigningIn(account = 'Approver') {
      await app.launch();
      await app.connect();
      await app.signIn(account);
      await onHome();
    },
  };

  beforeAll(async () => {
    // Replies from a real server arrive when they will, not inside `act`.
    global.IS_REACT_ACT_ENVIRONMENT = false;
    // Every test fetches files ahead, and no stand-in looks at what is drawn on them.
    app.erp = await startDemoErp({'blank-files': true});
    app.office = app.erp.office;
  });
  beforeEach(async () => {
    phone.reset();
    await app.office.reset();
  });
  // The testing library has unmounted the app by now.
  afterEach(() => {
    running?.session.stop();
    running = undefined;
  });
  afterAll(() => app.erp.stop());
  return app;
}
