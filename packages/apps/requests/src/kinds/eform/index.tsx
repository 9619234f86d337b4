import {
  readAnswer,
  readDate,
  writeNumber,
  type Answer,
  type FieldDef,
} from '@companion/contract';
import {formatDate, formatPlainNumber} from '@companion/core';
import {DetailList} from '../../components/DetailList';
import {defineKind, type PayloadOf} from '../Kind';
import {EFormForm} from './EFormForm';
import {t} from './i18n';
import {checkEForm, eformValuesSchema, templates, typedFor} from './values';

function formatAnswer(field: FieldDef, answer: Answer) {
  if (typeof answer === 'boolean') {
    return t(answer ? 'yes' : 'no');
  }
  if (typeof answer === 'number') {
    return formatPlainNumber(answer);
  }
  const date = field.type === 'date' && readDate(answer).date;
  return date ? formatDate(date) : answer;
}

/** The questions that have an answer, in the template's order. */
function answered({fields, values}: PayloadOf<'eform'>) {
  const answers = new Map(Object.entries(values));
  return fields.flatMap(field => {
    const answer = answers.get(field.key);
    return answer === undefined || answer === '' ? [] : [{field, answer}];
  });
}

export const eform = defineKind({
  name: 'eform',
  icon: 'document',
  label: t('label'),
  hint: t('hint'),
  setup: templates,

  valuesSchema: eformValuesSchema,
  blank: () => ({templateId: '', answers: []}),
  check: checkEForm,
  Form: EFormForm,

  toPayload(values, {peek}) {
    const {templateId} = values;
    const {title = '', fields = []} =
      peek(templates, undefined)?.items.find(({id}) => id === templateId) ?? {};
    const answers = fields.flatMap(field => {
      const typed = typedFor(values, field);
      const {value, problem} = readAnswer(field, typed);
      const answer = problem ? typed : value;
      return answer === undefined ? [] : [[field.key, answer] as const];
    });
    return {
      templateId,
      templateTitle: title,
      fields,
      values: Object.fromEntries(answers),
    };
  },
  fromPayload: payload => ({
    templateId: payload.templateId,
    answers: answered(payload).map(({field, answer}) => ({
      key: field.key,
      typed: typeof answer === 'number' ? writeNumber(answer) : answer,
    })),
  }),
  summarise(payload) {
    const first = answered(payload).find(
      ({field}) => field.type === 'text' || field.type === 'choice',
    );
    return {
      title: payload.templateTitle,
      line: first && formatAnswer(first.field, first.answer),
    };
  },
  Details: ({payload}) => (
    <DetailList
      of={[
        [t('template'), payload.templateTitle],
        ...answered(payload).map(({field, answer}): [string, string] => [
          field.label,
          formatAnswer(field, answer),
        ]),
      ]}
    />
  ),
});
