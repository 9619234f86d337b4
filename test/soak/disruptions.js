// What goes wrong around the app. Each takes the run and two random numbers.
import {phone} from '../native/phone';

export const pick = (list, number) => list[number % list.length];

const DAY = 86_400_000;
const ROUTES = [
  'decide',
  'decide',
  'askQuestion',
  'submitRequest',
  'submitRequest',
  'listApprovals',
  'listApprovalChanges',
  'listRequests',
  'getApproval',
  'uploadFile',
  'token',
  'any',
];
export const FAULTS = [
  {kind: 'loseRequest'},
  {kind: 'loseReply'},
  {kind: 'loseReply'},
  {kind: 'hold'},
  {kind: 'hold'},
  {kind: 'delay', ms: 40_000},
  {kind: 'captivePortal'},
  {kind: 'truncate'},
  {kind: 'status', status: 401, count: 2},
  {kind: 'status', status: 500},
  {kind: 'status', status: 429, retryAfter: 20},
  // A gateway's page, in place of the request or of the ERP's answer.
  {kind: 'replace', status: 404},
  {kind: 'replace', status: 403, count: 4},
  {kind: 'replace', status: 403, afterCommit: true},
  {kind: 'replace', status: 413, afterCommit: true, count: 4},
];

/** Breaks the cache's file, or one of the two that hold unsent work if the other can stand in. */
function damageStore(which, wholeEntries) {
  const stores = phone.stores();
  const named = ending =>
    Object.keys(stores).find(name => name.endsWith(ending));
  const copies = [named('-unsent'), named('-unsent-backup')];
  const [one, other] = copies.map(name => stores[name]?.revision);
  const name = pick([named('-cache'), ...(one === other ? copies : [])], which);
  if (name) {
    phone.damageStore(name, wholeEntries % 4);
  }
}

export const disruptions = {
  fault: [
    6,
    ({office}, route, fault) =>
      office.addFault({route: pick(ROUTES, route), ...pick(FAULTS, fault)}),
  ],
  release: [
    2,
    ({office}, order) =>
      office.release({count: 1, newestFirst: order % 2 === 0}),
  ],
  latency: [
    1,
    ({office}, ms) => office.setLatency({ms: pick([0, 0, 400], ms)}),
  ],
  kill: [4, run => run.killAndLaunch()],
  damage: [
    1,
    (run, which, entries) =>
      run.killAndLaunch(() => damageStore(which, entries)),
  ],
  lag: [2, ({office}, odds) => office.lagPending({lagging: odds % 3 > 0})],
  connection: [3, (_, odds) => phone.setConnection({online: odds % 3 > 0})],
  foreground: [2, () => phone.setAppState('active')],
  leaveAndReturn: [
    1,
    async run => {
      phone.setAppState('background');
      await run.turns(4);
      phone.setAppState('active');
    },
  ],
  wait: [4, (run, ms) => run.wait(pick([300, 2000, 35_000, 130_000], ms))],
  expireTokens: [1, ({world}) => world.tokens.expire()],
  revokeTokens: [1, ({world}) => world.tokens.revoke()],
  diskSpace: [
    1,
    (_, odds) => phone.setFreeSpace(odds % 2 === 0 ? 0 : Infinity),
  ],
  phoneClock: [
    1,
    (run, direction) => {
      const jump = pick([-2 * DAY, 2 * DAY], direction);
      jest.setSystemTime(Date.now() + jump);
      run.clockError = (run.clockError ?? 0) + jump;
      run.office.shiftClock({ms: -run.clockError});
    },
  ],
};

/** Ends every disruption, and gives the app time to catch up. */
export async function recover(run) {
  run.office.clearFaults();
  run.office.lagPending({lagging: false});
  run.office.setLatency({ms: 0});
  run.office.release();
  phone.setFreeSpace(Infinity);
  phone.setConnection({online: true});
  // Long enough for the access token to expire, and so to find out that a refresh token was lost.
  for (const ms of [45_000, 310_000, 45_000, 3000]) {
    run.signInIfAsked();
    await run.wait(ms);
    phone.setAppState('active');
    await run.wait(1000);
  }
}
