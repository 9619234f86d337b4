import {isKnownField, leaveRangeProblem, routes} from '@companion/contract';
import type {Rules} from '../erp';
import {demandDistinct} from '../paging';
import {demand} from '../verdict';

export const formRules: Rules = {
  async 'leave-types'(erp) {
    const {items} = await erp.ask(routes.listLeaveTypes);
    demandDistinct(
      items.map(({id}) => id),
      'the leave type',
    );
    return `shapes hold (types: ${items.length})`;
  },

  async calendar(erp) {
    const year = new Date().getFullYear();
    const between = (from: string, to: string) =>
      erp.ask(routes.getCalendar, {query: {from, to}});
    const [from, to] = [`${year}-01-01`, `${year + 1}-12-31`];

    const {workingWeekdays, holidays} = await between(from, to);
    demand(workingWeekdays.length > 0, 'workingWeekdays is empty');
    const stray = holidays.find(({date}) => date < from || date > to);
    demand(!stray, `${stray?.date} is not between ${from} and ${to}`);
    for (const {date} of holidays.slice(0, 1)) {
      const alone = await between(date, date);
      demand(
        alone.holidays.some(holiday => holiday.date === date),
        `the holiday on ${date} is missing when it is both from and to`,
      );
    }
    return `a working week, and holidays this year and next (${holidays.length})`;
  },

  async absences(erp) {
    const year = new Date().getFullYear();
    const query = {from: `${year}-01-01`, to: `${year}-12-31`};
    const {items} = await erp.ask(routes.listAbsences, {query});
    const stray = items.find(
      ({startDate, endDate}) => endDate < query.from || startDate > query.to,
    );
    demand(!stray, `the absence from ${stray?.startDate} is not in ${year}`);
    return `shapes hold (absences: ${items.length})`;
  },

  async 'booked-leave'(erp) {
    if (!erp.offers('returnToWork')) {
      erp.skipUnlessOffered('leave');
    }
    const {items} = await erp.ask(routes.listBookedLeave);
    const backwards = items.find(
      leave => leaveRangeProblem(leave) === 'endBeforeStart',
    );
    demand(!backwards, `${backwards?.requestId} ends before it starts`);
    return `shapes hold (leaves: ${items.length})`;
  },

  async 'eform-templates'(erp) {
    const {items} = await erp.ask(routes.listEFormTemplates);
    for (const {title, fields} of items) {
      demandDistinct(
        fields.map(({key}) => key),
        `in "${title}" the key`,
      );
      for (const field of fields) {
        const name = `in "${title}" the field ${field.key}`;
        demand(
          isKnownField(field) || !field.required,
          `${name} is required, but the app has no type ${field.type}`,
        );
        demand(
          field.type !== 'choice' || field.options?.length,
          `${name} is a choice without options`,
        );
      }
    }
    return `every field can be answered (templates: ${items.length})`;
  },

  async 'expense-options'(erp) {
    const {categories, currencies} = await erp.ask(routes.getExpenseOptions);
    return `shapes hold (categories: ${categories.length}, currencies: ${currencies.length})`;
  },
};
