import {routes} from '@companion/contract';
import {
  approvalDetail,
  historyList,
  searchResults,
} from '../../packages/apps/approvals/src/api/resources';
import {pendingLoader} from '../../packages/apps/approvals/src/pending/pendingLoader';
import {
  cancelDecision,
  decide,
  dismissFailure,
  giveUpDecision,
} from '../../packages/apps/approvals/src/state/outbox';
import {selectDecisions} from '../../packages/apps/approvals/src/state/outboxSlice';
import {selectProgress} from '../../packages/apps/approvals/src/state/progress';
import {
  selectOpenIds,
  selectPendingRows,
  selectTabCounts,
} from '../../packages/apps/approvals/src/state/selectors';
import {decideBatch} from '../../packages/apps/approvals/src/state/undo';
import {pick} from './disruptions';
import {watchToasts} from './toasts';

export const rowsIn = state => selectPendingRows(state, 0);
// The same few at the phone and at the desktop, so that they collide however long the list is.
export const firstFew = items =>
  [...items].sort((one, other) => one.id.localeCompare(other.id)).slice(0, 6);
const keyOf = ({itemId, comment}) => `${itemId} ${comment}`;
const idsOf = items => items.map(({id}) => id).sort();

/** Somebody deciding documents, their colleagues at the desktop, and what must hold for them. */
export function approver(run) {
  const {office, inApp} = run;
  /** By item and comment, which is different for each Confirm. */
  const confirmed = new Map();
  const seenDecided = new Set();
  const seenProgress = new Set();
  /** By item, what the same person did there. */
  const decidedAtDesktop = new Map();
  const toasts = watchToasts();
  let reading;
  let lastBatch = [];

  /** What the screen says of a decision, which the ERP's ledger must never contradict. */
  function checkClaim(decision, progress, ledger) {
    const {clientId, itemId, action, attempted, comment} = decision;
    const isInLedger = ledger.some(entry => entry.clientId === clientId);
    const mustBeInLedger = {
      // Cancel is offered only for one that has never left the phone.
      queued: attempted ? isInLedger : false,
      unconfirmed: isInLedger,
      applied: true,
      duplicate: false,
      failed: false,
    }[progress];
    expect({comment, progress, isInLedger}).toEqual({
      comment,
      progress,
      isInLedger: mustBeInLedger,
    });
    if (progress === 'duplicate') {
      expect(decidedAtDesktop.get(itemId)).toBe(action);
    }
  }

  run.observers.push(state => {
    const {decisions: ledger} = office.ledger();
    for (const decision of selectDecisions(state)) {
      const {itemId, syncState} = decision;
      const progress = selectProgress(state, itemId);
      if (progress) {
        checkClaim(decision, progress, ledger);
        seenProgress.add(progress);
      }
      if (syncState === 'failed') {
        confirmed.get(keyOf(decision)).wasShownFailed = true;
      } else if (syncState === 'sent') {
        seenDecided.add(itemId);
      }
    }
    expect({
      cameBack: [...selectOpenIds(state)].filter(id => seenDecided.has(id)),
    }).toEqual({cameBack: []});
  });

  const atDesktop = command => (_, which) => {
    const item = pick(firstFew(office.state().pending), which);
    return item && office[command]({id: item.id});
  };
  const read = ({getState, dispatch}, which) => {
    reading = pick(firstFew(rowsIn(getState())), which);
    if (reading) {
      dispatch(approvalDetail.refetchIfStale(reading.id));
    }
  };
  /** Notes what the user means to do, and returns the comment that goes with it. */
  function intend(items, action) {
    const comment = `Comment ${confirmed.size}`;
    for (const {id: itemId, version} of items) {
      const intent = {itemId, version, action, comment};
      confirmed.set(keyOf(intent), {intent});
    }
    return comment;
  }
  const markOwed = decisions =>
    decisions.forEach(one => (confirmed.get(keyOf(one)).isOwed = true));
  const confirm = ({dispatch}, action) =>
    dispatch(
      decide([reading], action, intend([reading], action), markOwed),
    ).catch(
      // The sheet stays open and says that the disk is full.
      () => {},
    );

  async function undo() {
    const {action} = toasts.shown ?? {};
    if (action?.label === 'Undo') {
      await action.onPress();
      // While it is on screen, only a full disk may stop it.
      const {message} = toasts.shown;
      expect(message).toMatch(/Nothing was sent|^Could not undo/);
      for (const decision of /Nothing was sent/.test(message)
        ? lastBatch
        : []) {
        Object.assign(confirmed.get(keyOf(decision)), {
          isOwed: false,
          wasUndone: true,
        });
      }
    }
  }

  const steps = {
    read: [3, inApp(read)],
    decide: [
      8,
      inApp(async (workspace, which, taps) => {
        if (!reading) {
          read(workspace, which);
        }
        const actions = reading
          ? pick(
              [
                ['approve'],
                ['reject'],
                ['approve', 'approve'],
                ['approve', 'reject'],
              ],
              taps,
            )
          : [];
        await Promise.all(actions.map(action => confirm(workspace, action)));
        reading = undefined;
      }),
    ],
    // A Review decides a batch of one.
    batch: [
      4,
      inApp(async ({getState, dispatch}, which, how) => {
        const items = firstFew(rowsIn(getState())).slice(-1 - (which % 3));
        const action = pick(['approve', 'reject'], which);
        const onStored = decisions => {
          markOwed(decisions);
          lastBatch = decisions;
        };
        await dispatch(
          decideBatch(items, action, intend(items, action), {onStored}),
        ).catch(() => {});
        // Some are undone at once, or at the last moment. The others meet whatever comes next.
        const undoAfterMs = pick([0, 4900, 5100, undefined, undefined], how);
        if (undoAfterMs !== undefined) {
          await run.wait(undoAfterMs);
          await undo();
        }
      }),
    ],
    undo: [2, inApp(undo)],
    cancel: [
      1,
      inApp(async ({getState, dispatch}, which) => {
        const decision = pick(selectDecisions(getState()), which);
        if (decision?.syncState === 'queued') {
          await dispatch(cancelDecision(decision.itemId)).catch(() => {});
          confirmed.get(keyOf(decision)).isOwed = selectDecisions(
            getState(),
          ).some(({clientId}) => clientId === decision.clientId);
        }
      }),
    ],
    giveUp: [
      1,
      inApp(async ({getState, dispatch}, which) => {
        const decision = pick(selectDecisions(getState()), which);
        if (decision?.syncState === 'queued') {
          await dispatch(giveUpDecision(decision.itemId)).catch(() => {});
          confirmed.get(keyOf(decision)).wasGivenUp = !selectDecisions(
            getState(),
          ).some(({clientId}) => clientId === decision.clientId);
        }
      }),
    ],
    dismiss: [
      1,
      inApp(({getState, dispatch}, which) =>
        dispatch(
          dismissFailure(pick(selectDecisions(getState()), which)?.itemId),
        ).catch(() => {}),
      ),
    ],
    refresh: [
      3,
      inApp(({dispatch}, which) => {
        dispatch(
          pick(
            [
              () => dispatch(pendingLoader).refresh({force: true}),
              historyList.refetchIfStale('approved'),
              searchResults.refetchIfStale({q: 'po'}),
            ],
            which,
          ),
        );
      }),
    ],
    route: [2, () => office.routeDocument()],
    change: [2, atDesktop('changeDocument')],
    decideElsewhere: [1, atDesktop('decideElsewhere')],
    decideAtDesktop: [
      1,
      (_, which, how) => {
        const item = pick(firstFew(office.state().pending), which);
        const action = pick(['approve', 'reject'], how);
        if (item) {
          decidedAtDesktop.set(item.id, action);
          office.decideElsewhere({id: item.id, action, by: 'Maya Okafor'});
        }
      },
    ],
    withdraw: [1, atDesktop('withdrawDocument')],
  };

  async function check(tally) {
    const {dispatch, getState, services} = run.workspace;
    const {decisions} = office.ledger();
    for (const entry of confirmed.values()) {
      const {intent, isOwed, wasShownFailed, wasGivenUp} = entry;
      const applied = decisions.filter(one => keyOf(one) === keyOf(intent));
      // Exactly once and on the version reviewed, or shown as failed and not at all.
      const isDue = wasGivenUp ? applied.length > 0 : isOwed && !wasShownFailed;
      expect(applied).toMatchObject(isDue ? [intent] : []);
    }
    tally(
      'stories with an unconfirmed decision',
      Number(seenProgress.has('unconfirmed')),
    );
    tally('decisions applied', decisions.length);
    tally(
      'decisions undone',
      [...confirmed.values()].filter(({wasUndone}) => wasUndone).length,
    );
    tally(
      'decisions shown as failed',
      [...confirmed.values()].filter(({wasShownFailed}) => wasShownFailed)
        .length,
    );

    await Promise.all(
      selectDecisions(getState()).map(({itemId}) =>
        dispatch(dismissFailure(itemId)),
      ),
    );
    expect(selectDecisions(getState())).toEqual([]);
    const {pending} = office.state();
    const shown = rowsIn(getState());
    expect(idsOf(shown)).toEqual(idsOf(pending));
    expect(shown.map(({version}) => version)).toEqual(
      shown.map(({id}) => office.document({id}).version),
    );

    for (const status of ['approved', 'rejected']) {
      await dispatch(historyList.refetchIfStale(status));
      const {items, total} = await services.client.call(routes.listApprovals, {
        query: {status},
      });
      expect(
        idsOf(historyList.selectPages(getState(), status)[0].value.items),
      ).toEqual(idsOf(items));
      expect(selectTabCounts(getState())).toMatchObject({
        pending: pending.length,
        [status]: total,
      });
    }
  }

  return {steps, check};
}
