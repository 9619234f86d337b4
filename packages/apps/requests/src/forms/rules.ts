// The rules themselves are the contract's. This gives them to yup, and words what they find.
import {
  readDate,
  textLength,
  textProblem,
  type DateProblem,
  type NumberProblem,
} from '@companion/contract';
import * as yup from 'yup';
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

/** A field, with a function that says what is wrong with its value. */
export const rule = <Value extends string | boolean = string>(
  label: string,
  problemOf: (value: Value) => string | undefined | false,
) =>
  yup
    .mixed<Value>()
    .label(label)
    .test((value, {createError}) => {
      const message = problemOf(value as Value);
      // As a function, or yup would take a sentence that quotes the user for a template.
      return !message || createError({message: () => message});
    });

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
export function problemsIn(fields: yup.ObjectShape, values: object): Problems {
  try {
    yup.object(fields).validateSync(values, {
      abortEarly: false,
      strict: true,
      disableStackTrace: true,
    });
    return {};
  } catch (error) {
    if (!yup.ValidationError.isError(error)) {
      throw error;
    }
    return Object.fromEntries(
      Object.keys(fields).flatMap(field => {
        const found = error.inner.find(({path}) => path === field);
        return found
          ? [
              [
                field,
                {label: String(found.params?.label), message: found.message},
              ],
            ]
          : [];
      }),
    );
  }
}
