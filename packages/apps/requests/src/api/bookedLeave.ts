import {routes} from '@companion/contract';
import {defineResource} from '@companion/core';

/** Shared by the leave form's calendar and the return to work. */
export const bookedLeave = defineResource({
  name: 'bookedLeave',
  topic: 'leave',
  features: ['leave', 'returnToWork', 'leaveCancellation'],
  schema: routes.listBookedLeave.reply,
  load: client => client.call(routes.listBookedLeave, {}),
});
