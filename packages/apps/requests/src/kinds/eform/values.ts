import {
  readAnswer,
  routes,
  type Answer,
  type DateProblem,
  type EFormTemplate,
  type FieldDef,
  type NumberProblem,
} from '@companion/contract';
import {defineResource} from '@companion/core';
import * as z from 'zod';
import {
  choiceRule,
  choiceMessage,
  dateMessage,
  numberMessage,
  problemsIn,
  rule,
  textMessage,
} from '../../forms/rules';
import {t} from './i18n';

export const templates = defineResource({
  name: 'eformTemplates',
  topic: 'setup',
  schema: routes.listEFormTemplates.reply,
  load: client => client.call(routes.listEFormTemplates, {}),
});

// A list, because formik and yup would read a key such as `a.b` or `x[0]` as a path.
export const eformValuesSchema = z.object({
  templateId: z.string(),
  answers: z.array(
    z.object({key: z.string(), typed: z.union([z.string(), z.boolean()])}),
  ),
});
export type EFormValues = z.infer<typeof eformValuesSchema>;
export type Typed = EFormValues['answers'][number]['typed'];

/** What formik and yup know a question by. */
export const fieldNameAt = (index: number) => `question${index}`;

export const typedFor = ({answers}: EFormValues, field: FieldDef): Typed =>
  answers.find(({key}) => key === field.key)?.typed ??
  (field.type === 'checkbox' ? false : '');

export const withAnswer = (
  values: EFormValues,
  key: string,
  typed: Typed,
): EFormValues => ({
  ...values,
  answers: [
    ...values.answers.filter(answer => answer.key !== key),
    {key, typed},
  ],
});

function messageFor(field: FieldDef, typed: Answer) {
  const {problem} = readAnswer(field, typed);
  const max = field.max ?? Infinity;
  switch (problem) {
    case undefined:
      return undefined;
    case 'overMax':
    case 'wrongType':
    case 'unknownType':
      return t(`problem.${problem}`, {max, label: field.label});
  }
  switch (field.type) {
    case 'number':
      return numberMessage(problem as NumberProblem);
    case 'date':
      return dateMessage(problem as DateProblem);
    case 'choice':
      return choiceMessage(String(typed));
    case 'checkbox':
      return t('problem.tick');
    default:
      return textMessage(String(typed), max);
  }
}

export function checkEForm(
  values: EFormValues,
  {items}: {items: EFormTemplate[]},
) {
  const {templateId} = values;
  const fields = items.find(({id}) => id === templateId)?.fields ?? [];
  const byName = <Value>(valueOf: (field: FieldDef) => Value) =>
    Object.fromEntries(
      fields.map((field, index) => [fieldNameAt(index), valueOf(field)]),
    );
  return problemsIn(
    {
      templateId: choiceRule(
        t('template'),
        items.map(({id}) => id),
      ),
      ...byName(field =>
        rule<Typed>(field.label, typed => messageFor(field, typed)),
      ),
    },
    {templateId, ...byName(field => typedFor(values, field))},
  );
}
