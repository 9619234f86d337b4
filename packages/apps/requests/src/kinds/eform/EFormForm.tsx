import {isKnownField, type EFormTemplate} from '@companion/contract';
import {Panel, Select} from '@companion/ui';
import {FooterNote} from '../../forms/FooterNote';
import {FormFrame} from '../../forms/FormFrame';
import {useIsSetupWhole} from '../../forms/SetupNotice';
import type {FormProps} from '../Kind';
import {t} from './i18n';
import {Question} from './Question';
import {fieldNameAt, typedFor, withTemplate, type EFormValues} from './values';

export function EFormForm({
  form,
  setup: {items},
}: FormProps<EFormValues, {items: EFormTemplate[]}>) {
  const {values, change, touch, errorOf} = form;
  const isWhole = useIsSetupWhole();
  const template = items.find(({id}) => id === values.templateId);
  const unanswerable = template?.fields.find(
    field => field.required && !isKnownField(field),
  );
  const blocker = unanswerable
    ? t('problem.unknownType', {label: unanswerable.label})
    : items.length === 0 && t(isWhole ? 'noTemplates' : 'noneReadable');
  return (
    <FormFrame
      form={form}
      isBlocked={Boolean(blocker)}
      footerSummary={blocker && <FooterNote tone="danger" text={blocker} />}>
      <Panel>
        <Select
          label={t('template')}
          options={items.map(({id, title}) => ({value: id, label: title}))}
          value={values.templateId}
          error={errorOf('templateId')}
          onChange={templateId => {
            form.resetTouched(() => ({}));
            change(current => withTemplate(current, templateId));
          }}
        />
      </Panel>
      {template && template.fields.length > 0 && (
        <Panel key={template.id}>
          {template.fields.map((field, index) => (
            <Question
              key={index}
              name={fieldNameAt(index)}
              field={field}
              typed={typedFor(values, field)}
              error={errorOf(fieldNameAt(index))}
              change={change}
              touch={touch}
            />
          ))}
        </Panel>
      )}
    </FormFrame>
  );
}
