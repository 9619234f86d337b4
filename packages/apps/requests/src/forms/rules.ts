// The rules themselves are the contract's. This words what they find.
import {
  bothReadings,
  isBlank,
  readDate,
  textLength,
  textProblem,
  type DateTense,
  type NumberProblem,
} from '@companion/contract';
import {formatPlainNumber, getRegion, today} from '@companion/core';
import {t} from '../i18n';

/** By field, in the order of the form. */
export type Problems = Partial<
  Record<string, {label: string; message: string}>
>;

/** Text as this phone's owner would mean it. Only a field reads so, as it is typed. */
export const readTypedDate = (text: string, tense: DateTense = 'future') =>
  readDate(text, {order: getRegion().dateOrder, today: today(), tense});

export function dateMessage(text: string) {
  const {problem} = readDate(text);
  return problem && t(`problem.date.${readTypedDate(text).problem ?? problem}`);
}

export function numberMessage(problem: NumberProblem, text: string) {
  const {whole, fraction} = bothReadings(text);
  return t(`problem.number.${problem}`, {
    point: getRegion().separators.decimal,
    whole,
    fraction: formatPlainNumber(fraction),
  });
}

export const choiceMessage = (choice: string) =>
  t(choice ? 'problem.notAnOption' : 'problem.choose');
export const textMessage = (text: string, max: number) =>
  isBlank(text)
    ? t('problem.required')
    : t('problem.tooLong', {max, length: textLength(text)});

interface Rule<Value> {
  label: string;
  problemOf(value: Value): string | undefined | false;
}

/** A field, with a function that says what is wrong with its value. */
export const rule = <Value = string>(
  label: string,
  problemOf: Rule<Value>['problemOf'],
): Rule<Value> => ({label, problemOf});

export const dateRule = (
  label: string,
  problemOf?: (date: string) => string | undefined | false,
) =>
  rule(label, text => {
    const {date} = readDate(text);
    return date ? problemOf?.(date) : dateMessage(text);
  });

export const textRule = (label: string, max: number, {required = false} = {}) =>
  rule(
    label,
    text => textProblem(text, max, {required}) && textMessage(text, max),
  );

export const choiceRule = (label: string, offered: string[]) =>
  rule(label, choice => !offered.includes(choice) && choiceMessage(choice));

/** Synchronous, so that a problem shows in the same frame as its cause. */
export const problemsIn = <Values>(
  rules: {[Field in keyof Values]?: Rule<NoInfer<Values[Field]>>},
  values: Values,
): Problems =>
  Object.fromEntries(
    (Object.keys(rules) as (keyof Values)[]).flatMap(field => {
      const found = rules[field];
      const message = found?.problemOf(values[field]);
      return found && message ? [[field, {label: found.label, message}]] : [];
    }),
  );
