import {hasFeature, type Employee, type Feature} from '@companion/contract';
import type {AppModule} from '../app/AppModule';
import type {Block} from '../network/failure';
import type {OwnerStorage} from '../storage/ownerStorage';
import type {ClockReading} from '../time/erpClock';
import type {SavedSession} from './savedSession';
import type {TokenManager} from './TokenManager';
import {createWorkspace, type Workspace} from './workspace';

interface Inputs {
  employee: Employee;
  tokenManager: TokenManager;
  storage: OwnerStorage;
  saved: SavedSession;
  modules: AppModule[];
  onErpTime(reading: ClockReading): void;
  onBlockChanged(): void;
  /** The provider has refused the refresh token. */
  onExpired(): void;
}

/** One employee's time signed in: their workspace, their profile, and whether the ERP blocks them. */
export class ActiveSession {
  readonly workspace: Workspace;
  block?: Block;
  private blockedAt = 0;
  private readonly lifetime = new AbortController();

  constructor(private readonly inputs: Inputs) {
    const {employee, tokenManager, storage, saved, modules} = inputs;
    const {owner, stores} = storage;
    const {signal} = this.lifetime;
    this.block = saved.get('block');
    tokenManager.persistence = {
      store: async tokens =>
        signal.aborted ? undefined : saved.writeTokens(owner, tokens),
      onRefused: () => signal.aborted || inputs.onExpired(),
    };
    this.workspace = createWorkspace(
      {
        owner,
        companyName: tokenManager.company().name,
        employee,
        stores,
        client: tokenManager.client({
          lifetime: signal,
          offers: this.offers,
          onBlocked: block => this.setBlock(block),
          onErpTime: inputs.onErpTime,
        }),
        lifetime: signal,
        isBlocked: () => this.block !== undefined,
        onProfile: (profile, askedAt) => this.receiveProfile(profile, askedAt),
      },
      modules,
    );
  }

  company = () => this.inputs.tokenManager.company();

  start() {
    const {dispatch} = this.workspace;
    this.inputs.modules.forEach(({start}) => start && dispatch(start()));
  }

  async sync() {
    const {dispatch} = this.workspace;
    await Promise.allSettled(
      this.inputs.modules.map(({sync}) => sync && dispatch(sync())),
    );
  }

  /** Ends all calls and timers, and changes nothing that is stored. */
  stop() {
    this.lifetime.abort();
  }

  /** Stops all writes to storage, and tells the server in the background if it can. */
  beginSignOut() {
    const {tokenManager, modules, storage} = this.inputs;
    const client = tokenManager.client({offers: this.offers});
    const lastCalls = modules.map(
      ({beforeSignOut}) =>
        beforeSignOut && this.workspace.dispatch(beforeSignOut(client)),
    );
    void Promise.allSettled(lastCalls).then(() => tokenManager.revoke());
    storage.seal();
  }

  private offers = (feature: Feature) =>
    hasFeature(this.workspace.services.employee, feature);

  private receiveProfile(employee: Employee, askedAt: number) {
    this.inputs.saved.set('employee', employee);
    // An answer to a call from before the block says nothing of it.
    if (this.block && askedAt > this.blockedAt) {
      this.setBlock(undefined);
      this.workspace.wake();
    }
  }

  /** It is stored, or a restart with no connection would get past it. */
  private setBlock(block: Block | undefined) {
    if (block !== this.block && !this.lifetime.signal.aborted) {
      this.block = block;
      this.blockedAt = this.workspace.services.sequence.next();
      this.inputs.saved.set('block', block);
      this.inputs.onBlockChanged();
    }
  }
}
