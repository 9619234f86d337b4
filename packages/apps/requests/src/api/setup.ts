// What the forms are made from. All of it is fetched ahead, so that they work offline.
import {routes} from '@companion/contract';
import {defineResource, type AppThunk, type Resource} from '@companion/core';

/** Shared by the leave form's calendar and the return to work. */
export const bookedLeave = defineResource({
  name: 'bookedLeave',
  topic: 'leave',
  schema: routes.listBookedLeave.reply,
  load: client => client.call(routes.listBookedLeave, {}),
});

/** What the phone has of a resource, with no request. */
export const copyOf =
  <Value extends object, Arg>(
    resource: Resource<Value, Arg>,
    arg: Arg,
  ): AppThunk<Value | undefined> =>
  dispatch =>
    dispatch(resource.peek(arg))?.[0]?.value;
