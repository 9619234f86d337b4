import {routes} from '@companion/contract';
import {pickers} from '@companion/core';
import {randomUUID} from 'node:crypto';
import {
  ALL_REQUESTS,
  requestList,
} from '../../packages/apps/requests/src/api/requests';
import {storeFile} from '../../packages/apps/requests/src/state/draftFiles';
import {
  deleteDraft,
  saveDraft,
} from '../../packages/apps/requests/src/state/drafts';
import {
  selectDraft,
  selectDrafts,
} from '../../packages/apps/requests/src/state/draftsSlice';
import {withdrawRequest} from '../../packages/apps/requests/src/state/replies';
import {submitDraft} from '../../packages/apps/requests/src/state/submission';
import {phone} from '../native/phone';
import {pick} from './disruptions';

const claim = (title, receipt) => ({
  title,
  currency: 'EUR',
  lines: [
    {
      id: 'line',
      date: '2027-02-20',
      category: 'Meals',
      amount: '12,50',
      description: 'Lunch',
      receipt,
    },
  ],
});
const TURNED_AWAY = [
  {kind: 'replace', status: 403},
  {kind: 'replace', status: 413, count: 2},
  {kind: 'replace', status: 403, afterCommit: true},
  {kind: 'replace', status: 404, afterCommit: true},
  {kind: 'status', status: 422},
];

const displayStatuses = requests =>
  requests.map(({id, status}) => `${id} ${status}`).sort();

/** Somebody typing, submitting and withdrawing expense claims, and what must hold for them. */
export function requester(run) {
  const {office} = run;
  /** By `localId`: the titles that the draft may have. More than one only while the screen says that the last was not saved. */
  const typed = new Map();
  const submitted = new Set();
  let edits = 0;

  // What the screen says of a submission, held against the ledger whenever it changes.
  let shown;
  function expectLedgerToAgree(drafts) {
    const filed = new Map(
      office.ledger().requests.map(({localId, id}) => [localId, id]),
    );
    const notSubmitted = Object.values(drafts.byId).filter(
      ({unconfirmed}) => !unconfirmed,
    );
    expect(notSubmitted.filter(({localId}) => filed.has(localId))).toEqual([]);
    for (const [localId, {requestId}] of Object.entries(drafts.results)) {
      if (requestId) {
        expect(filed.get(localId)).toBe(requestId);
      }
    }
  }
  run.observers.push(({drafts}) => {
    if (drafts !== shown) {
      shown = drafts;
      expectLedgerToAgree(drafts);
    }
  });

  async function save({dispatch, getState}, localId, receipt) {
    const title = `Claim ${++edits}`;
    if (
      await dispatch(
        saveDraft({localId, kind: 'expense', values: claim(title, receipt)}),
      )
    ) {
      typed.set(localId, [title]);
    } else if (selectDraft(getState(), localId)?.values.title === title) {
      typed.get(localId)?.push(title);
    }
  }
  const onDraft = act =>
    run.inApp((workspace, which, other) => {
      const draft = pick(selectDrafts(workspace.getState()), which);
      return draft && act(workspace, draft, other);
    });
  const listed = getState =>
    requestList.selectPages(getState(), ALL_REQUESTS)?.[0].value.items ?? [];

  const steps = {
    draft: [
      5,
      run.inApp(async (workspace, withReceipt) => {
        const localId = randomUUID();
        phone.setNextDocument({
          name: 'receipt.jpg',
          type: 'image/jpeg',
          bytes: [1, 2, 3],
        });
        const attach = async () =>
          workspace.dispatch(storeFile(localId, await pickers.document(2000)));
        await save(
          workspace,
          localId,
          withReceipt % 2 ? await attach().catch(() => {}) : undefined,
        );
      }),
    ],
    edit: [
      2,
      onDraft((workspace, {localId, values}) =>
        save(workspace, localId, values.lines[0].receipt),
      ),
    ],
    submit: [
      8,
      onDraft(({dispatch}, {localId}, taps) => {
        submitted.add(localId);
        for (let tap = 0; tap <= taps % 2; tap++) {
          dispatch(submitDraft(localId));
        }
      }),
    ],
    turnAway: [
      3,
      (_, which) =>
        office.addFault({route: 'submitRequest', ...pick(TURNED_AWAY, which)}),
    ],
    deleteDraft: [
      1,
      onDraft(async ({dispatch, getState}, {localId}) => {
        await dispatch(deleteDraft(localId)).catch(() => {});
        if (!selectDraft(getState(), localId)) {
          typed.delete(localId);
        }
      }),
    ],
    withdrawRequest: [
      1,
      run.inApp(({dispatch, getState}, which) => {
        const request = pick(
          listed(getState).filter(({status}) => status === 'pending'),
          which,
        );
        if (request) {
          dispatch(withdrawRequest(request.id)).catch(() => {});
        }
      }),
    ],
    decideRequest: [
      1,
      (_, which) => {
        const request = pick(
          office
            .state()
            .pendingRequests.filter(({account}) => account === 'approver'),
          which,
        );
        return request && office.decideRequest({id: request.id});
      },
    ],
  };

  async function check(tally) {
    const {dispatch, getState, services} = run.workspace;
    // A visit, since with no change tags only what is on screen is refreshed.
    await dispatch(requestList.refetchIfStale(ALL_REQUESTS));
    const {requests} = office.ledger();
    expectLedgerToAgree(getState().drafts);
    const titles = requests.map(({id}) => office.request({id}).payload.title);
    expect(titles).toEqual([...new Set(titles)]);
    expect(requests.filter(({localId}) => !submitted.has(localId))).toEqual([]);

    for (const [localId, allowed] of typed) {
      const filed = requests
        .filter(request => request.localId === localId)
        .map(({id}) => office.request({id}).payload);
      const found = [...filed, selectDraft(getState(), localId)?.values ?? []]
        .flat()
        .map(({title}) => title);
      // As a draft or as a request: never both, and never neither.
      expect(found).toHaveLength(1);
      expect(allowed).toContain(found[0]);
    }
    tally('requests filed', requests.length);
    tally('drafts kept', selectDrafts(getState()).length);

    const {items} = await services.client.call(routes.listRequests, {
      query: {},
    });
    expect(displayStatuses(listed(getState))).toEqual(displayStatuses(items));
  }

  return {steps, check};
}
