import {
  type BookedLeave,
  type LeavePayload,
  type LeaveRange,
  startsAtNoon,
} from '@companion/contract';
import type {FileContent} from '@companion/server';
import {ErpRefusal} from '../../errors';
import {attach} from '../attachments';
import {fields} from '../Client';
import {createOnce, findCreated} from '../createOnce';
import {documentId} from '../documents/document';
import {MODELS, type Session} from '../user';
import {formatDate} from '../values';
import {RANGE, rangeOf, type RangeRow} from './rows';
import {calendarsBetween} from './workingHours';

/** One day with both halves set is its morning here, and would be the whole day in Odoo. */
export const toOdooRange = (range: LeaveRange) => ({
  request_date_from: range.startDate,
  request_date_from_period: startsAtNoon(range) ? 'pm' : 'am',
  request_date_to: range.endDate,
  request_date_to_period: range.endHalf ? 'am' : 'pm',
});

async function createLeave(
  session: Session,
  key: string,
  payload: LeavePayload,
  file?: FileContent,
) {
  // Odoo would count all of it by the first schedule.
  const [, change] = await calendarsBetween(
    session,
    payload.startDate,
    payload.endDate,
  );
  if (change) {
    throw new ErpRefusal(
      `Your working schedule changes on ${formatDate(change.from)}. Ask separately for the days before it and from it.`,
    );
  }
  // The file goes first: leave that needs no approval is closed to its owner as soon as it exists.
  const attachment =
    file &&
    (await attach(session, MODELS.leave, 0, {
      ...file,
      name: payload.attachmentName || file.name,
    }));
  const row = {
    'employee_id/.id': session.user.employeeId ?? '',
    'holiday_status_id/.id': payload.leaveTypeId,
    ...toOdooRange(payload),
    name: payload.reason,
    ...(attachment && {'supported_attachment_ids/.id': attachment.id}),
  };
  try {
    const [id = 0] = await createOnce(session, MODELS.leave, key, [row]);
    return id;
  } catch (error) {
    if (attachment && error instanceof ErpRefusal) {
      await session.odoo.write('ir.attachment', 'unlink', {
        ids: [attachment.id],
      });
    }
    throw error;
  }
}

/** Files leave, unless an earlier attempt did, and gives its id. */
export async function fileLeave(
  session: Session,
  key: string,
  payload: LeavePayload,
  readFile: (uri: string) => Promise<FileContent>,
) {
  const filed = await findCreated(session, key);
  if (filed) {
    return documentId('leave', filed);
  }
  const file = payload.attachmentUri
    ? await readFile(payload.attachmentUri)
    : undefined;
  return documentId('leave', await createLeave(session, key, payload, file));
}

export const cancelLeave = (
  {odoo}: Session,
  recordId: number,
  reason: string,
) =>
  odoo.runWizard(
    'hr.holidays.cancel.leave',
    {leave_id: recordId, reason},
    'action_cancel_leave',
  );

export async function readBookedLeave({odoo, user}: Session) {
  const rows = await odoo.search<
    RangeRow & {state: string; holiday_status_id: {name: string}}
  >(
    MODELS.leave,
    [
      ['employee_id', '=', user.employeeId ?? 0],
      ['state', 'in', ['confirm', 'validate1', 'validate']],
      ['request_unit_hours', '=', false],
      ['request_date_to', '>=', `${new Date().getFullYear() - 1}-01-01`],
    ],
    fields(`${RANGE} state`, {holiday_status_id: fields('name')}),
  );
  return rows.map((row): BookedLeave => ({
    requestId: documentId('leave', row.id),
    leaveTypeName: row.holiday_status_id.name,
    status: row.state === 'validate' ? 'approved' : 'pending',
    ...rangeOf(row),
    hasReturn: false,
  }));
}
