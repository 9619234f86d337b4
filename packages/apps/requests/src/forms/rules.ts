// The rules themselves are the contract's. This words what they find.
import {
  readDate,
  textLength,
  textProblem,
  type DateProblem,
  type NumberProblem,
} from '@companion/contract';
import {t} from '../i18n';

/** By field, in the order of the form. */
export type Problems = Partial<
  Record<string, {label: string; message: string}>
>;

export const dateMessage = (problem: DateProblem) =>
  t(`problem.date.${problem}`);
export const numberMessage = (problem: NumberProblem) =>
  t(`problem.number.${problem}`);
export const choiceMessage = (choice: string) =>
  t(choice ? 'problem.notAnOption' : 'problem.choose');
export const textMessage = (text: string, max: number) =>
  text.trim()
    ? t('problem.tooLong', {max, length: textLength(text)})
    : t('problem.required');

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
    const {date, problem} = readDate(text);
    return problem ? dateMessage(problem) : problemOf?.(date);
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
