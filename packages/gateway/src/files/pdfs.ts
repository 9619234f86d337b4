import {REASONS} from '@companion/contract';
import {found, Refusal} from '@companion/server';
import type {ErpApproval} from '../adapters/Adapter';
import type {Caller} from '../Gateway';
import {approvalList, asItem} from '../lists/approvalList';
import {readFresh} from '../lists/refresh';
import {openSession} from '../signIn/sessions';

/** Past this, a PDF is rendered when it is asked for. */
const MAX_WAITING_AHEAD = 200;

type Version = Pick<ErpApproval, 'id' | 'version'>;

const storedPdf = ({db}: Caller, {id, version}: Version) =>
  db
    .selectFrom('pdfs')
    .where('documentId', '=', id)
    .where('version', '=', version);

const storedBytes = async (caller: Caller, wanted: Version) =>
  (await storedPdf(caller, wanted).select('bytes').executeTakeFirst())?.bytes;

async function checkVersion(caller: Caller, {id, version}: Version) {
  const item = await readFresh(caller, approvalList, id);
  if (item.version !== version) {
    throw new Refusal(409, REASONS.changed, 'There is a newer version.', {
      item: asItem(caller, item),
    });
  }
  found(item.hasPdf || undefined, 'PDF');
}

/** Call it after `checkVersion`. It checks again afterwards, since the ERP renders whatever is there by then. */
function render(caller: Caller, wanted: Version) {
  const {id, version} = wanted;
  const name = `pdf ${id} ${version}`;
  const renderOnce = async () => {
    const stored = await storedBytes(caller, wanted);
    if (stored) {
      return stored;
    }
    const bytes = await caller.erp.renderPdf(id);
    await checkVersion(caller, wanted);
    await caller.db
      .insertInto('pdfs')
      .values({documentId: id, version, bytes})
      .onConflict(conflict => conflict.doNothing())
      .execute();
    return bytes;
  };
  // Shared within a session only, because its errors are that session's.
  return caller.sharedRuns.join(`${name} ${caller.sessionId}`, () =>
    caller.pdfQueues.rendering(() => caller.withLock([name], renderOnce)),
  );
}

export async function readPdf(caller: Caller, wanted: Version) {
  await checkVersion(caller, wanted);
  return (await storedBytes(caller, wanted)) ?? render(caller, wanted);
}

/** One at a time, so that a PDF that someone is waiting for finds a free place. */
export function renderAhead(first: Caller, items: ErpApproval[]) {
  const {background, pdfQueues, sharedRuns, sessionId} = first;
  async function renderIfNeeded(wanted: Version) {
    const isNeeded =
      !background.stopping.aborted &&
      !(await storedPdf(first, wanted).select('version').executeTakeFirst());
    const caller = isNeeded && (await openSession(first, sessionId));
    if (caller) {
      await readPdf(caller, wanted);
    }
  }
  const room = MAX_WAITING_AHEAD - pdfQueues.ahead.pendingCount;
  const wanted = items.filter(item => item.hasPdf && item.status === 'pending');
  for (const {id, version} of wanted.slice(0, Math.max(room, 0))) {
    void background.run('Rendering a PDF ahead', () =>
      sharedRuns.join(`ahead ${id} ${version}`, () =>
        pdfQueues.ahead(() => renderIfNeeded({id, version})),
      ),
    );
  }
}
