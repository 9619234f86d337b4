import type {FieldDef} from '../wire/forms';
import type {EFormPayload} from '../wire/requests';
import {isCalendarDate} from './calendarDays';
import {isBlank, textLength} from './text';
import {type DateProblem, readDate} from './typedDate';
import {type NumberProblem, readNumber} from './typedNumber';

export type Answer = EFormPayload['values'][string];

export type AnswerProblem =
  | 'required'
  | 'tooLong'
  | 'overMax'
  | 'notAnOption'
  | 'wrongType'
  | 'unknownType'
  | NumberProblem
  | DateProblem;

const FIELD_TYPES = ['text', 'number', 'date', 'choice', 'checkbox'];

export const isKnownField = (field: FieldDef) =>
  FIELD_TYPES.includes(field.type);

const isUnanswered = (answer: Answer) =>
  typeof answer === 'string' && isBlank(answer);

/** Checks an answer as it travels: a number as a number, a date as `YYYY-MM-DD`. */
export function answerProblem(
  field: FieldDef,
  answer: Answer = '',
): AnswerProblem | undefined {
  if (!isKnownField(field)) {
    return field.required ? 'unknownType' : undefined;
  }
  if (isUnanswered(answer) || (field.type === 'checkbox' && answer === false)) {
    return field.required ? 'required' : undefined;
  }
  const max = field.max ?? Infinity;
  if (field.type === 'text' && typeof answer === 'string') {
    return textLength(answer) > max ? 'tooLong' : undefined;
  }
  if (field.type === 'number' && typeof answer === 'number') {
    return answer > max ? 'overMax' : undefined;
  }
  if (field.type === 'date' && typeof answer === 'string') {
    return isCalendarDate(answer) ? undefined : 'notADate';
  }
  if (field.type === 'choice' && typeof answer === 'string') {
    return field.options?.includes(answer) ? undefined : 'notAnOption';
  }
  return field.type === 'checkbox' && answer === true ? undefined : 'wrongType';
}

/** With neither, an optional field was left blank and is not sent. */
export interface AnswerReading {
  value?: Answer;
  problem?: AnswerProblem;
}

function travellingForm(field: FieldDef, typed: Answer): AnswerReading {
  if (!isKnownField(field) || isUnanswered(typed)) {
    return {};
  }
  if (typeof typed !== 'string') {
    return {value: typed};
  }
  if (field.type === 'number') {
    return readNumber(typed);
  }
  if (field.type === 'date') {
    const {date, problem} = readDate(typed);
    return {value: date, problem};
  }
  return {value: field.type === 'text' ? typed.trim() : typed};
}

/** Turns what a form field holds into a checked answer. */
export function readAnswer(field: FieldDef, typed: Answer = ''): AnswerReading {
  const read = travellingForm(field, typed);
  const problem = read.problem ?? answerProblem(field, read.value);
  return problem ? {problem} : {value: read.value};
}

export function eformProblems(
  fields: readonly FieldDef[],
  values: EFormPayload['values'],
) {
  // A key such as "constructor" must not find what every object inherits.
  const answers = new Map(Object.entries(values));
  return fields.flatMap(field => {
    const problem = answerProblem(field, answers.get(field.key));
    return problem ? [{field, problem}] : [];
  });
}
