import {
  hasFeature,
  routes,
  type Company,
  type Employee,
} from '@companion/contract';
import type {AppModule} from '../app/AppModule';
import {authorize} from '../device/authorize';
import {notifier} from '../device/notifier';
import {ErpError, type Block, type Failure} from '../network/failure';
import {
  eraseOwnerStorage,
  openOwnerStorage,
  safeName,
} from '../storage/ownerStorage';
import {erpClock} from '../time/erpClock';
import {pause} from '../time/pause';
import {TokenManager} from './TokenManager';
import {CompanyConnection, type Resolver} from './CompanyConnection';
import {openSavedSession, type SavedSession} from './savedSession';
import {redeemCode} from './tokenEndpoint';
import {createWorkspace, type Workspace} from './workspace';

// Long enough to learn which tab to open on, short enough not to be a wait.
const FIRST_SYNC_WAIT_MS = 2000;

export type SessionState =
  | {phase: 'starting' | 'broken' | 'connect'}
  | {phase: 'signIn'; company: Company; endedBy?: Failure}
  | {phase: 'signedIn'; workspace: Workspace; block?: Block};

const ownerOf = (company: Company, employee: Employee) =>
  safeName(company.code, employee.id);

interface ActiveSession {
  workspace: Workspace;
  tokenManager: TokenManager;
  block?: Block;
  end(): void;
  seal(): void;
}

/** Who is signed in, and to which company. */
export class Session {
  private state: SessionState = {phase: 'starting'};
  private readonly listeners = new Set<() => void>();
  private starting?: Promise<void>;
  private saved!: SavedSession;
  private companyConnection!: CompanyConnection;
  private active?: ActiveSession;

  constructor(
    private readonly resolver: Resolver,
    readonly modules: AppModule[],
  ) {}

  getState = () => this.state;

  subscribe = (listener: () => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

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
    // Endpoints may have changed since the company was chosen. If the resolver is down, try the old ones.
    await this.companyConnection.renew();
    const settings = this.companyConnection.signInSettings();
    const authorization = await authorize(settings);
    if (authorization.outcome === 'cancelled') {
      return;
    }
    if (authorization.outcome === 'denied') {
      throw new ErpError({kind: 'accountInactive'});
    }
    const tokenManager = new TokenManager(
      this.companyConnection,
      await redeemCode(
        this.companyConnection.transport,
        settings,
        authorization,
      ),
    );
    const employee = await tokenManager
      .client()
      .call(routes.getProfile, {})
      .catch(error => {
        void tokenManager.revoke();
        throw error;
      });
    await this.finishErasing();
    await this.saved.writeTokens(
      ownerOf(tokenManager.company(), employee),
      tokenManager.tokens,
    );
    this.saved.set('employee', employee);
    this.saved.set('block', undefined);

    const active = await this.enter(employee, tokenManager);
    const waited = new AbortController();
    await Promise.race([this.sync(), pause(FIRST_SYNC_WAIT_MS, waited.signal)]);
    waited.abort();
    this.show(active);
  }

  /** Sends what is waiting and fetches what is new, as the background task does. */
  async sync() {
    const workspace = this.active?.workspace;
    await Promise.allSettled(
      this.modules.map(({sync}) => sync && workspace?.dispatch(sync())),
    );
  }

  /** Asks the ERP whether a block has lifted, and throws if it has not. */
  async retryBlocked() {
    if (this.active) {
      await this.refreshProfile(this.active);
    }
  }

  /** Erases everything here first, so that it works offline, and then tells the server if it can. */
  async signOut() {
    const {active} = this;
    if (!active) {
      return;
    }
    const {services, dispatch} = active.workspace;
    const client = active.tokenManager.client();
    const signOutCalls = this.modules.map(
      ({beforeSignOut}) => beforeSignOut && dispatch(beforeSignOut(client)),
    );
    void Promise.allSettled(signOutCalls).then(() =>
      active.tokenManager.revoke(),
    );

    active.seal();
    this.saved.set('erasing', services.owner);
    this.leave();
    try {
      await this.erase(services.owner);
    } finally {
      this.showAuthScreen();
    }
  }

  /** Ends all calls and timers, and changes nothing that is stored. */
  stop() {
    this.active?.end();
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
    const tokenManager = new TokenManager(this.companyConnection, tokens);
    const active = await this.enter(
      employee,
      tokenManager,
      this.saved.get('block'),
    );
    this.show(active);
    void this.companyConnection.renew();
    this.refreshProfile(active).catch(() => {});
  }

  private async enter(
    employee: Employee,
    tokenManager: TokenManager,
    block?: Block,
  ) {
    const company = tokenManager.company();
    const owner = ownerOf(company, employee);
    const {stores, seal} = await openOwnerStorage(owner);
    const lifetime = new AbortController();
    const isCurrent = () => !lifetime.signal.aborted;

    tokenManager.persistence = {
      store: async tokens =>
        isCurrent() ? this.saved.writeTokens(owner, tokens) : undefined,
      onRefused: () => isCurrent() && this.expire(),
    };
    const client = tokenManager.client({
      lifetime: lifetime.signal,
      offers: feature =>
        hasFeature(this.saved.get('employee') ?? employee, feature),
      onBlocked: reason => this.setBlock(active, reason),
      onErpTime: time =>
        erpClock.learn(time, offset => this.saved.set('clockOffset', offset)),
    });
    const workspace: Workspace = createWorkspace(
      {
        owner,
        companyName: company.name,
        employee,
        stores,
        client,
        lifetime: lifetime.signal,
        isBlocked: () => active.block !== undefined,
      },
      this.modules,
    );
    const active: ActiveSession = {
      workspace,
      tokenManager,
      block,
      seal,
      end: () => lifetime.abort(),
    };
    this.stop();
    this.active = active;
    this.modules.forEach(({start}) => start && workspace.dispatch(start()));
    return active;
  }

  /** Fetches the profile. An answer also shows that an earlier block has lifted. */
  private async refreshProfile(active: ActiveSession) {
    const {workspace, block} = active;
    const employee = await workspace.services.client.call(
      routes.getProfile,
      {},
    );
    if (active === this.active) {
      this.saved.set('employee', employee);
      if (block) {
        this.setBlock(active, undefined);
        workspace.wake();
      }
    }
  }

  /** It is stored, or a restart with no connection would get past it. */
  private setBlock(active: ActiveSession, block: Block | undefined) {
    if (active === this.active && block !== active.block) {
      active.block = block;
      this.saved.set('block', block);
      this.show(active);
    }
  }

  /** Unless the session ended meanwhile. */
  private show(active: ActiveSession) {
    if (active === this.active) {
      const {workspace, block} = active;
      this.setState({phase: 'signedIn', workspace, block});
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
      this.leave();
      await this.erase(owner);
    }
  }

  private async erase(owner: string) {
    await Promise.all([this.saved.removeTokens(), eraseOwnerStorage(owner)]);
    this.saved.set('erasing', undefined);
  }

  private showAuthScreen(endedBy?: Failure) {
    const {company} = this.companyConnection;
    this.setState(
      company ? {phase: 'signIn', company, endedBy} : {phase: 'connect'},
    );
  }

  private setState(state: SessionState) {
    this.state = state;
    this.listeners.forEach(listener => listener());
  }
}
