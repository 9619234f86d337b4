import {connectivity, createApp} from '@companion/core';
import {modules} from '../../src/App';
import {phone} from '../native/phone';
import {RESOLVER} from './world';

const TURNS_TO_SETTLE = 12;
const MOST_TURNS = 500;

/** One phone through one story: the real session, store, outbox and client, with no screens. */
export class Run {
  constructor(world) {
    this.world = world;
    this.office = world.office;
    /** Called after every change to the store. */
    this.observers = [];
    this.faults = [];
  }

  /** Undefined while nobody is signed in. */
  get workspace() {
    return this.session.getState().workspace;
  }

  /** A step that is skipped while nobody is signed in. */
  inApp = act => (_, one, other) =>
    this.workspace && act(this.workspace, one, other);

  async launch() {
    const {session} = createApp(RESOLVER, modules);
    this.session = session;
    session.subscribe(() => {
      const {workspace} = this;
      workspace?.store.subscribe(
        () =>
          workspace.services.lifetime.aborted ||
          this.observe(workspace.getState()),
      );
    });
    await session.start();
  }

  observe(state) {
    try {
      this.observers.forEach(observer => observer(state));
    } catch (error) {
      // Thrown here, it would be caught by the app as one of its own.
      this.faults.push(error);
    }
  }

  /** The dying app loses the network, which ends a sign-in too, and nothing that it goes on to write is kept. */
  async killAndLaunch(whileDead) {
    const stored = phone.snapshot();
    const {online} = connectivity.current();
    this.session.stop();
    phone.setConnection({online: false});
    await this.turns(TURNS_TO_SETTLE);
    this.session.stop();
    phone.setConnection({online});
    phone.restore(stored);
    whileDead?.();
    await this.launch();
  }

  signInIfAsked() {
    const {session} = this;
    if (session.getState().phase === 'signIn' && this.signingIn !== session) {
      this.signingIn = session;
      session
        .signIn()
        .catch(() => {})
        .finally(() => (this.signingIn = undefined));
    }
  }

  /** Lets the event loop go round, with the clock stopped. */
  async turns(count) {
    for (let turn = 0; turn < count; turn++) {
      jest.advanceTimersByTime(0);
      await new Promise(setImmediate);
    }
    if (this.faults.length > 0) {
      throw this.faults[0];
    }
  }

  /** Keeps the event loop going until the work is done. */
  async finish(work) {
    let isDone = false;
    const outcome = Promise.resolve(work).finally(() => (isDone = true));
    outcome.catch(() => {});
    for (let turn = 0; !isDone; turn++) {
      if (turn > MOST_TURNS) {
        throw new Error('It never finished.');
      }
      await this.turns(1);
    }
    return outcome;
  }

  async wait(ms) {
    for (const share of [0.1, 0.3, 0.6]) {
      await this.turns(TURNS_TO_SETTLE);
      jest.advanceTimersByTime(ms * share);
    }
    await this.turns(TURNS_TO_SETTLE);
  }
}
