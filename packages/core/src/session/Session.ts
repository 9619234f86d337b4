import type {Company, Employee} from '@companion/contract';
import type {AppModule} from '../app/AppModule';
import {notifier} from '../device/notifier';
import type {Block, Failure} from '../network/failure';
import {
  eraseOwnerStorage,
  openOwnerStorage,
  safeName,
} from '../storage/ownerStorage';
import {erpClock, type ClockReading} from '../time/erpClock';
import {pause} from '../time/pause';
import {createListeners} from '../utils/listeners';
import {ActiveSession} from './ActiveSession';
import {CompanyConnection, type Resolver} from './CompanyConnection';
import {logIn} from './logIn';
import {openSavedSession, type SavedSession} from './savedSession';
import {readSignedOutData} from './signedOutData';
import {TokenManager} from './TokenManager';
import type {Workspace} from './workspace';

export type SessionState =
  | {phase: 'starting' | 'broken' | 'connect'}
  | {
      phase: 'signIn';
      company: Company;
      endedBy?: Failure;
      /** Whose data it was, if the last sign-in was to this company and ended with no sign-out. */
      lastOwner?: string;
    }
  | {phase: 'signedIn'; company: Company; workspace: Workspace; block?: Block};

const ownerOf = (company: Company, employee: Employee) =>
  safeName(company.code, employee.id);

/** Who is signed in, and to which company. */
export class Session {
  private state: SessionState = {phase: 'starting'};
  private readonly listeners = createListeners();
  private starting?: Promise<void>;
  private saved!: SavedSession;
  private companyConnection!: CompanyConnection;
  private active?: ActiveSession;

  constructor(
    private readonly resolver: Resolver,
    readonly modules: AppModule[],
  ) {}

  getState = () => this.state;

  subscribe = this.listeners.subscribe;

  /** Picks up where the last run stopped, without waiting for the network. */
  start = () =>
    (this.starting ??= this.resume().catch(() => {
      this.starting = undefined;
      this.setState({phase: 'broken'});
    }));

  /** Resolves to false if there is no such company. */
  async connect(typed: string) {
    const isKnown = await this.companyConnection.choose(typed);
    this.showAuthScreen();
    return isKnown;
  }

  leaveCompany() {
    this.companyConnection.forget();
    this.showAuthScreen();
  }

  async signIn() {
    const login = await logIn(this.companyConnection, {
      onErpTime: this.onErpTime,
    });
    if (!login) {
      return;
    }
    const {employee, tokenManager} = login;
    await this.finishErasing();
    await this.saved.writeTokens(
      ownerOf(tokenManager.company(), employee),
      tokenManager.tokens,
    );
    this.saved.set('employee', employee);
    this.saved.set('block', undefined);

    const active = await this.enter(employee, tokenManager);
    // The first calls leave now, and travel while Home is drawn.
    await pause(0);
    this.show(active);
  }

  /** Sends what is waiting and fetches what is new, as the background task does. */
  async sync() {
    await this.active?.sync();
  }

  /** Asks the ERP whether a block has lifted, and throws if it has not. */
  async retryBlocked() {
    await this.active?.workspace.refreshProfile();
  }

  /** Erases everything here first, so that it works offline, and then tells the server if it can. */
  async signOut() {
    const {active} = this;
    if (active) {
      active.beginSignOut();
      await this.erase(active.workspace.services.owner).finally(() =>
        this.showAuthScreen(),
      );
    }
  }

  /** What sessions that ended with no sign-out have left on the phone. */
  readSignedOutData = () =>
    readSignedOutData(this.modules, this.active?.workspace.services.owner);

  /** Only while nobody is signed in. */
  async eraseSignedOutData() {
    for (const {owner} of await this.readSignedOutData()) {
      await this.erase(owner);
    }
    this.showAuthScreen();
  }

  /** Ends all calls and timers, and changes nothing that is stored. */
  stop() {
    this.active?.stop();
    this.active = undefined;
  }

  private async resume() {
    this.saved = await openSavedSession();
    this.companyConnection = new CompanyConnection(this.resolver, this.saved);
    erpClock.restore(this.saved.get('clockOffset') ?? 0);
    await this.finishErasing();

    const {company} = this.companyConnection;
    const employee = this.saved.get('employee');
    const tokens =
      company &&
      employee &&
      (await this.saved.readTokens(ownerOf(company, employee)));
    if (!employee || !tokens) {
      this.showAuthScreen();
      return;
    }
    const active = await this.enter(
      employee,
      new TokenManager(this.companyConnection, tokens),
    );
    this.show(active);
    void this.companyConnection.renew().then(() => this.show(active));
    active.workspace.refreshProfile().catch(() => {});
  }

  private async enter(employee: Employee, tokenManager: TokenManager) {
    const company = tokenManager.company();
    const owner = ownerOf(company, employee);
    const active: ActiveSession = new ActiveSession({
      employee,
      tokenManager,
      storage: await openOwnerStorage(owner),
      saved: this.saved,
      modules: this.modules,
      onErpTime: this.onErpTime,
      onBlockChanged: () => this.show(active),
      onExpired: () => this.expire(),
    });
    this.saved.set('lastSignIn', {owner, companyCode: company.code});
    this.stop();
    this.active = active;
    active.start();
    return active;
  }

  private onErpTime = (reading: ClockReading) =>
    erpClock.learn(reading, offset => this.saved.set('clockOffset', offset));

  /** Unless the session ended meanwhile. */
  private show(active: ActiveSession) {
    if (active === this.active) {
      const {workspace, block} = active;
      const company = active.company();
      this.setState({phase: 'signedIn', company, workspace, block});
    }
  }

  /** Drafts and queued decisions stay, for when the same person signs in again. */
  private expire() {
    this.leave();
    this.saved.removeTokens().catch(() => {});
    this.showAuthScreen({kind: 'signedOut'});
  }

  private leave() {
    this.stop();
    this.saved.set('employee', undefined);
    this.saved.set('block', undefined);
    void Promise.allSettled([notifier.dismiss(), notifier.setBadge(0)]);
  }

  /** Completes a sign-out that was killed, or failed, halfway. */
  private async finishErasing() {
    const owner = this.saved.get('erasing');
    if (owner) {
      await this.erase(owner);
    }
  }

  private async erase(owner: string) {
    this.saved.set('erasing', owner);
    this.saved.set('lastSignIn', undefined);
    this.leave();
    await Promise.all([this.saved.removeTokens(), eraseOwnerStorage(owner)]);
    this.saved.set('erasing', undefined);
  }

  private showAuthScreen(endedBy?: Failure) {
    const {company} = this.companyConnection;
    const last = this.saved.get('lastSignIn');
    const lastOwner =
      last?.companyCode === company?.code ? last?.owner : undefined;
    this.setState(
      company
        ? {phase: 'signIn', company, endedBy, lastOwner}
        : {phase: 'connect'},
    );
  }

  private setState(state: SessionState) {
    this.state = state;
    this.listeners.emit();
  }
}
