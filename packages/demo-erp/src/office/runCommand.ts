import * as z from 'zod';
import {found, Refusal, titleOf} from '@companion/server';
import type {Erp} from '../api/erp';
import {ACCOUNT_NAMES} from '../erp/accounts';
import {wakeAlertListeners} from '../erp/alerts';
import {asItem} from '../erp/presentation';
import {nowIn} from '../erp/world';
import {seedWorld} from '../seed/seedWorld';
import {landmarkDates} from '../seed/settings';
import {type CommandName, commands, type Parsed} from './commands';
import {documentCommands} from './documentCommands';
import {requestCommands} from './requestCommands';
import type {OfficeState, Result} from './results';

function stateOf({world, network, run}: Erp, origin: string): OfficeState {
  return {
    ...landmarkDates(),
    run,
    now: nowIn(world),
    offline: network.offline,
    latency: network.latency,
    mobileEnabled: world.mobileEnabled,
    faults: network.faults,
    held: network.held.length,
    listening: world.alertListeners.size,
    pending: Array.from(world.documents.values())
      .filter(({status}) => status === 'pending')
      .map(document => asItem({world, origin}, document)),
    pendingRequests: ACCOUNT_NAMES.flatMap(account =>
      Array.from(world.desks[account].requests.values())
        .filter(({status}) => status === 'pending')
        .map(request => ({...request, account, title: titleOf(request)})),
    ),
  };
}

type Handlers = {[Name in CommandName]: (input: Parsed<Name>) => Result<Name>};

function handlersFor(erp: Erp, origin: string): Handlers {
  const {world, network, tokens} = erp;
  return {
    ...documentCommands(world, origin),
    ...requestCommands(world),
    state: () => stateOf(erp, origin),
    ledger: () => world.ledger,
    log: () => network.log,
    reset(given) {
      const {latency = 0, ...seed} = {...erp.defaults, ...given};
      erp.world = seedWorld(seed);
      network.reset(latency);
      wakeAlertListeners(world);
      for (const content of erp.defaults.documents ?? []) {
        documentCommands(erp.world, origin).routeDocument(content);
      }
    },

    setFeatures({features}) {
      world.features = features;
    },
    editLeaveType(changes) {
      for (const {leaveTypes} of Object.values(world.desks)) {
        const type = leaveTypes.find(({id}) => id === changes.id);
        const laterBalances = (
          changes.laterBalances === undefined ? type : changes
        )?.laterBalances?.map(period => ({...period}));
        Object.assign(found(type, 'leave type'), changes, {laterBalances});
      }
    },
    editTemplate(changes) {
      const known = world.templates.find(({id}) => id === changes.id);
      const edited = {title: changes.id, fields: [], ...known, ...changes};
      world.templates = known
        ? world.templates.map(other => (other === known ? edited : other))
        : [...world.templates, edited];
    },
    setCalendar(changes) {
      Object.assign(world, changes);
    },

    setMobileAccess({enabled}) {
      world.mobileEnabled = enabled;
    },
    setAccountActive({account, active}) {
      world.desks[account].active = active;
    },
    expireAccessTokens: () => tokens.expireAccessTokens?.(),
    revokeRefreshTokens: () => tokens.revokeRefreshTokens?.(),
    shiftClock({ms}) {
      world.clockShift += ms;
    },

    setLatency({ms}) {
      network.latency = ms;
    },
    setOffline: ({offline}) => network.setOffline(offline),
    addFault(fault) {
      network.faults.push(fault);
    },
    clearFaults() {
      network.faults = [];
    },
    release: order => network.release(order),
  };
}

export function runCommand<Name extends CommandName>(
  erp: Erp,
  origin: string,
  name: Name,
  given: unknown,
) {
  const input = commands[name].safeParse(given);
  if (!input.success) {
    throw new Refusal(400, 'badCommand', z.prettifyError(input.error));
  }
  return handlersFor(erp, origin)[name](input.data as Parsed<Name>);
}
