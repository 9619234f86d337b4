import {routes, type Company, type Employee} from '@companion/contract';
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
import {Access} from './Access';
import {CompanyLink, type Resolver} from './CompanyLink';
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

interface Visit {
  workspace: Workspace;
  access: Access;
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
  private link!: CompanyLink;
  private visit?: Visit;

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
    const isKnown = await this.link.choose(typed);
    this.showGate();
    return isKnown;
  }

  leaveCompany() {
    this.link.forget();
    this.showGate();
  }

  async signIn() {
    // Endpoints may have changed since the company was chosen. If the resolver is down, try the old ones.
    await this.link.renew();
    const settings = this.link.signInSettings();
    const authorization = await authorize(settings);
    if (authorization.outcome === 'cancelled') {
      return;
    }
    if (authorization.outcome === 'denied') {
      throw new ErpError({kind: 'accountInactive'});
    }
    const access = new Access(
      this.link,
      await redeemCode(this.link.transport, settings, authorization),
    );
    const employee = await access
      .client()
      .call(routes.getProfile, {})
      .catch(error => {
        void access.revoke();
        throw error;
      });
    await this.finishErasing();
    await this.saved.writeTokens(
      ownerOf(access.company(), employee),
      access.tokens,
    );
    this.saved.set('employee', employee);
    this.saved.set('block', undefined);

    const visit = await this.enter(employee, access);
    const waited = new AbortController();
    await Promise.race([this.sync(), pause(FIRST_SYNC_WAIT_MS, waited.signal)]);
    waited.abort();
    this.show(visit);
  }

  /** Sends what is waiting and fetches what is new, as the background task does. */
  async sync() {
    const workspace = this.visit?.workspace;
    await Promise.allSettled(
      this.modules.map(({sync}) => sync && workspace?.dispatch(sync())),
    );
  }

  /** Asks the ERP whether a block has lifted, and throws if it has not. */
  async retryBlocked() {
    if (this.visit) {
      await this.checkIn(this.visit);
    }
  }

  /** Erases everything here first, so that it works offline, and then tells the server if it can. */
  async signOut() {
    const {visit} = this;
    if (!visit) {
      return;
    }
    const {services, dispatch} = visit.workspace;
    const client = visit.access.client();
    const farewells = this.modules.map(
      ({beforeSignOut}) => beforeSignOut && dispatch(beforeSignOut(client)),
    );
    void Promise.allSettled(farewells).then(() => visit.access.revoke());

    visit.seal();
    this.saved.set('erasing', services.owner);
    this.leave();
    try {
      await this.erase(services.owner);
    } finally {
      this.showGate();
    }
  }

  /** Ends all calls and timers, and changes nothing that is stored. */
  stop() {
    this.visit?.end();
    this.visit = undefined;
  }

  private async resume() {
    this.saved = await openSavedSession();
    this.link = new CompanyLink(this.resolver, this.saved);
    erpClock.restore(this.saved.get('clockOffset') ?? 0);
    await this.finishErasing();

    const {company} = this.link;
    const employee = this.saved.get('employee');
    const tokens =
      company &&
      employee &&
      (await this.saved.readTokens(ownerOf(company, employee)));
    if (!employee || !tokens) {
      this.showGate();
      return;
    }
    const access = new Access(this.link, tokens);
    const visit = await this.enter(employee, access, this.saved.get('block'));
    this.show(visit);
    void this.link.renew();
    this.checkIn(visit).catch(() => {});
  }

  private async enter(employee: Employee, access: Access, block?: Block) {
    const company = access.company();
    const owner = ownerOf(company, employee);
    const {stores, seal} = await openOwnerStorage(owner);
    const lifetime = new AbortController();
    const isCurrent = () => !lifetime.signal.aborted;

    access.keeper = {
      store: async tokens =>
        isCurrent() ? this.saved.writeTokens(owner, tokens) : undefined,
      onRefused: () => isCurrent() && this.expire(),
    };
    const client = access.client({
      lifetime: lifetime.signal,
      onBlocked: reason => this.setBlock(visit, reason),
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
        isBlocked: () => visit.block !== undefined,
      },
      this.modules,
    );
    const visit: Visit = {
      workspace,
      access,
      block,
      seal,
      end: () => lifetime.abort(),
    };
    this.stop();
    this.visit = visit;
    this.modules.forEach(({start}) => start && workspace.dispatch(start()));
    return visit;
  }

  /** Fetches the profile. An answer also shows that an earlier block has lifted. */
  private async checkIn(visit: Visit) {
    const {workspace, block} = visit;
    const employee = await workspace.services.client.call(
      routes.getProfile,
      {},
    );
    if (visit === this.visit) {
      this.saved.set('employee', employee);
      if (block) {
        this.setBlock(visit, undefined);
        workspace.wake();
      }
    }
  }

  /** It is stored, or a restart with no connection would get past it. */
  private setBlock(visit: Visit, block: Block | undefined) {
    if (visit === this.visit && block !== visit.block) {
      visit.block = block;
      this.saved.set('block', block);
      this.show(visit);
    }
  }

  /** Unless the session ended meanwhile. */
  private show(visit: Visit) {
    if (visit === this.visit) {
      const {workspace, block} = visit;
      this.setState({phase: 'signedIn', workspace, block});
    }
  }

  /** Drafts and queued decisions stay, for when the same person signs in again. */
  private expire() {
    this.leave();
    this.saved.removeTokens().catch(() => {});
    this.showGate({kind: 'signedOut'});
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

  private showGate(endedBy?: Failure) {
    const {company} = this.link;
    this.setState(
      company ? {phase: 'signIn', company, endedBy} : {phase: 'connect'},
    );
  }

  private setState(state: SessionState) {
    this.state = state;
    this.listeners.forEach(listener => listener());
  }
}
