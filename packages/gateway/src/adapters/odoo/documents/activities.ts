import {fields} from '../Client';
import {endOfDay, type Optional, toPerson, USER, type UserRow} from '../values';

export interface ActivityRow {
  activity_type_id: Optional<number>;
  user_id: Optional<UserRow>;
  date_deadline: string;
}
export const ACTIVITY = fields('activity_type_id date_deadline', {
  user_id: USER,
});

/** Whom Odoo's open to-dos of one type ask to act, and by when. */
export function assignmentOf(
  activities: ActivityRow[],
  typeId: number | undefined,
  timeZone: string,
) {
  const open = activities.filter(
    activity => activity.activity_type_id === typeId,
  );
  const [deadline] = open.map(activity => activity.date_deadline).sort();
  return {
    assignees: open.flatMap(({user_id: user}) =>
      user ? [toPerson(user)] : [],
    ),
    dueAt: deadline && endOfDay(deadline, timeZone),
  };
}
