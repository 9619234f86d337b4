import {type ItemAction, roundDays} from '@companion/contract';
import {type AttachmentsOf, readAttachments} from '../attachments';
import type {Domain} from '../Client';
import {identify, labelled, type OdooDocument} from '../documents/document';
import {type Event, threadReader} from '../thread';
import {MODELS, type Session} from '../user';
import {formatDate, inZone} from '../values';
import {readActivityTypes, routingOf} from './routing';
import {LEAVE, type LeaveRow, rangeOf} from './rows';

export interface LeaveDocument extends OdooDocument {
  row: LeaveRow;
  reason: string;
  cancelled?: Event;
}

const formatDays = (days: number) =>
  `${roundDays(days)} ${days === 1 ? 'day' : 'days'}`;

const reasonOf = ({name, notes}: LeaveRow) =>
  [name, notes].filter(Boolean).join('\n');

/** Undefined unless the leave is by the hour. */
export function hoursOf(leave: LeaveRow) {
  const hour = (time: string) => inZone(time, leave.tz).toFormat('HH:mm');
  return leave.request_unit_hours
    ? {from: hour(leave.date_from), to: hour(leave.date_to)}
    : undefined;
}

function contentOf(leave: LeaveRow): OdooDocument['content'] {
  const {startDate, startHalf, endDate, endHalf} = rangeOf(leave);
  const hours = hoursOf(leave);
  const moment = (date: string, part?: string) =>
    [formatDate(date), part].filter(Boolean).join(', ');
  return {
    docType: 'Leave request',
    category: 'leave',
    docNumber: `LV-${leave.id}`,
    subject: leave.holiday_status_id.name,
    fields: labelled({
      'Leave type': leave.holiday_status_id.name,
      From: moment(startDate, startHalf ? 'afternoon' : hours?.from),
      To: moment(endDate, endHalf ? 'morning' : hours?.to),
      Duration: leave.request_unit_hours
        ? leave.duration_display
        : formatDays(leave.number_of_days),
      Reason: reasonOf(leave),
    }),
    lines: [],
  };
}

/** Of the fields above, those that a leave's summary says too. */
export const REPEATED_FIELDS = ['Leave type', 'From', 'To', 'Duration'];

function actionsOn(leave: LeaveRow): ItemAction[] {
  // `can_approve` is the first of two steps, and `can_validate` the last.
  if (!leave.can_approve && !leave.can_validate) {
    return [];
  }
  return leave.can_refuse ? ['approve', 'reject', 'ask'] : ['approve', 'ask'];
}

export async function searchLeave(
  session: Session,
  domain: Domain,
  attachmentsOf: AttachmentsOf = () => [],
) {
  const {odoo, user} = session;
  const [rows, threadOf, types] = await Promise.all([
    odoo.search<LeaveRow>(MODELS.leave, domain, LEAVE),
    threadReader(session),
    readActivityTypes(session),
  ]);
  return rows.map((row): LeaveDocument => {
    const thread = threadOf(row.message_ids);
    return {
      ...identify('leave', row.id),
      ...routingOf(row, thread, types, user),
      requester: {
        id: row.employee_id.user_partner_id || 0,
        name: row.employee_id.name,
      },
      employeeId: row.employee_id.id,
      content: contentOf(row),
      attachments: attachmentsOf(row.id),
      thread,
      editedAt: row.write_date,
      actions: actionsOn(row),
      row,
      reason: reasonOf(row),
    };
  });
}

export const readLeave = async (session: Session, ids: number[]) =>
  searchLeave(
    session,
    [['id', 'in', ids]],
    await readAttachments(session, MODELS.leave, ids),
  );
