import {
  readAnswer,
  routes,
  type Answer,
  type EFormTemplate,
  type FieldDef,
  type NumberProblem,
} from '@companion/contract';
import {defineResource, formatPlainNumber} from '@companion/core';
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
  features: ['eform'],
  schema: routes.listEFormTemplates.reply,
  load: client => client.call(routes.listEFormTemplates, {}),
});

// A list, because a key can be anything, such as `a.b` or `__proto__`.
const answersSchema = z.array(
  z.object({key: z.string(), typed: z.union([z.string(), z.boolean()])}),
);

export const eformValuesSchema = z.object({
  templateId: z.string(),
  answers: answersSchema,
  /** What was entered under the templates that were chosen before. */
  earlier: z
    .array(z.object({templateId: z.string(), answers: answersSchema}))
    .optional(),
});
export type EFormValues = z.infer<typeof eformValuesSchema>;
export type Typed = EFormValues['answers'][number]['typed'];

/** What formik knows a question by. */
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

/** Answers belong to their template, and come back with it. */
export function withTemplate(
  {earlier = [], ...current}: EFormValues,
  templateId: string,
): EFormValues {
  const all = [...earlier, current].filter(({answers}) => answers.length > 0);
  return {
    templateId,
    answers: all.find(one => one.templateId === templateId)?.answers ?? [],
    earlier: all.filter(one => one.templateId !== templateId),
  };
}

function messageFor(field: FieldDef, typed: Answer) {
  const {problem} = readAnswer(field, typed);
  const max = field.max ?? Infinity;
  switch (problem) {
    case undefined:
      return undefined;
    case 'overMax':
      return t('problem.overMax', {max: formatPlainNumber(max)});
    case 'wrongType':
    case 'unknownType':
      return t(`problem.${problem}`, {label: field.label});
  }
  switch (field.type) {
    case 'number':
      return numberMessage(problem as NumberProblem, String(typed));
    case 'date':
      return dateMessage(String(typed));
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
  return problemsIn<Record<string, Typed>>(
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
