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
} from '../../packages/apps/approvals/src/state/outbox';
import {selectDecisions} from '../../packages/apps/approvals/src/state/outboxSlice';
import {
  selectOpenIds,
  selectPendingRows,
  selectTabCounts,
} from '../../packages/apps/approvals/src/state/selectors';
import {pick} from './disruptions';

const rowsIn = state => selectPendingRows(state, 0);
const idsOf = items => items.map(({id}) => id).sort();

/** Somebody deciding documents, their colleagues at the desktop, and what must hold for them. */
export function approver(run) {
  const {office, inApp} = run;
  /** By comment, which is different for each. */
  const confirmed = new Map();
  const seenDecided = new Set();
  let reading;

  run.observers.push(state => {
    for (const {itemId, comment, syncState} of selectDecisions(state)) {
      if (syncState === 'failed') {
        confirmed.get(comment).wasShownFailed = true;
      } else if (syncState === 'sent') {
        seenDecided.add(itemId);
      }
    }
    expect({
      cameBack: [...selectOpenIds(state)].filter(id => seenDecided.has(id)),
    }).toEqual({cameBack: []});
  });

  const atDesktop = command => (_, which) => {
    const item = pick(office.state().pending, which);
    return item && office[command]({id: item.id});
  };
  const read = ({getState, dispatch}, which) => {
    reading = pick(rowsIn(getState()), which);
    if (reading) {
      dispatch(approvalDetail.refetchIfStale(reading.id));
    }
  };
  const confirm = ({dispatch}, action) => {
    const intent = {
      itemId: reading.id,
      version: reading.version,
      action,
      comment: `Comment ${confirmed.size}`,
    };
    const entry = {intent};
    confirmed.set(intent.comment, entry);
    return dispatch(
      decide([reading], action, intent.comment, () => (entry.isOwed = true)),
    ).catch(
      // The sheet stays open and says that the disk is full.
      () => {},
    );
  };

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
    cancel: [
      1,
      inApp(async ({getState, dispatch}, which) => {
        const decision = pick(selectDecisions(getState()), which);
        if (decision?.syncState === 'queued') {
          await dispatch(cancelDecision(decision.itemId)).catch(() => {});
          confirmed.get(decision.comment).isOwed = selectDecisions(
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
              searchResults.refetchIfStale('po'),
            ],
            which,
          ),
        );
      }),
    ],
    route: [2, () => office.routeDocument()],
    change: [2, atDesktop('changeDocument')],
    decideElsewhere: [1, atDesktop('decideElsewhere')],
    withdraw: [1, atDesktop('withdrawDocument')],
  };

  async function check(tally) {
    const {dispatch, getState, services} = run.workspace;
    const {decisions} = office.ledger();
    for (const {intent, isOwed, wasShownFailed} of confirmed.values()) {
      // Exactly once and on the version reviewed, or shown as failed and not at all.
      expect(
        decisions.filter(({comment}) => comment === intent.comment),
      ).toMatchObject(isOwed && !wasShownFailed ? [intent] : []);
    }
    tally('decisions applied', decisions.length);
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
