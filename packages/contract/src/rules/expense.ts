import Big from 'big.js';
import {MAX_EXPENSE_LINES, MAX_TITLE_LENGTH} from '../limits';
import type {ExpenseOptions} from '../wire/forms';
import type {ExpensePayload, FiledRequest} from '../wire/requests';
import {isCalendarDate} from './calendarDays';
import {type AmountProblem, amountProblem, sumAmounts} from './money';
import {textProblem} from './text';

export interface ExpenseProblem {
  field:
    | 'title'
    | 'currency'
    | 'lines'
    | 'total'
    | 'date'
    | 'category'
    | 'amount'
    | 'description';
  /** The index of the line, for a line's own fields. */
  line?: number;
  problem:
    | AmountProblem
    | 'tooLong'
    | 'notAnOption'
    | 'notADate'
    | 'tooManyLines'
    | 'wrongTotal';
}

function choiceProblem(choice: string, options: readonly string[]) {
  if (choice === '') {
    return 'required';
  }
  return options.includes(choice) ? undefined : 'notAnOption';
}

/** Everything wrong with a claim whose amounts are decimal strings, in form order. */
export function expenseProblems(
  claim: ExpensePayload,
  options: ExpenseOptions,
) {
  const problems: ExpenseProblem[] = [];
  const note = (
    field: ExpenseProblem['field'],
    problem: ExpenseProblem['problem'] | false | undefined,
    line?: number,
  ) => problem && problems.push({field, problem, line});

  note('title', textProblem(claim.title, MAX_TITLE_LENGTH, {required: true}));
  note('currency', choiceProblem(claim.currency, options.currencies));
  note('lines', claim.lines.length === 0 && 'required');
  note('lines', claim.lines.length > MAX_EXPENSE_LINES && 'tooManyLines');
  claim.lines.forEach(({date, category, amount, description}, line) => {
    note('date', !isCalendarDate(date) && 'notADate', line);
    note('category', choiceProblem(category, options.categories), line);
    note('amount', amountProblem(amount, claim.currency), line);
    note('description', textProblem(description, MAX_TITLE_LENGTH), line);
  });
  const sum = sumAmounts(claim.lines.map(({amount}) => amount));
  note('total', !Big(claim.total).eq(sum) && 'wrongTotal');
  return problems;
}

/** What was approved of a claim whose lines did not all end the same way. Undefined for any other request. */
export function partialApprovalOf({kind, payload}: FiledRequest) {
  if (kind !== 'expense') {
    return undefined;
  }
  const {lines, currency, total} = payload;
  const approved = lines.filter(({status}) => status === 'approved');
  const others = lines.filter(({status}) => status && status !== 'approved');
  return approved.length > 0 && others.length > 0
    ? {amount: sumAmounts(approved.map(({amount}) => amount)), total, currency}
    : undefined;
}
