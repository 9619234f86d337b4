import {canReturnFrom, type BookedLeave} from '@companion/contract';
import {Panel, Select, TextField} from '@companion/ui';
import {DateField} from '../../forms/DateField';
import {DateWarning} from '../../forms/DateWarning';
import {FooterNote} from '../../forms/FooterNote';
import {FormFrame} from '../../forms/FormFrame';
import {useIsSetupWhole} from '../../forms/SetupNotice';
import type {FormProps} from '../Kind';
import {t} from './i18n';
import {describeLeave, type ReturnValues} from './values';

export function ReturnForm({
  form,
  setup,
}: FormProps<ReturnValues, {items: BookedLeave[]}>) {
  const {values, change, touch, errorOf} = form;
  const options = setup.items.filter(canReturnFrom).map(leave => ({
    value: leave.requestId,
    label: describeLeave(leave.leaveTypeName, leave.startDate, leave.endDate),
  }));
  const isWhole = useIsSetupWhole();
  const hasNone = options.length === 0;
  return (
    <FormFrame
      form={form}
      isBlocked={hasNone}
      footerSummary={
        hasNone && (
          <FooterNote
            tone="waiting"
            text={t(isWhole ? 'none' : 'noneReadable')}
          />
        )
      }>
      <Panel>
        <Select
          label={t('leave')}
          options={options}
          value={values.leaveRequestId}
          error={errorOf('leaveRequestId')}
          onChange={leaveRequestId => change({leaveRequestId})}
        />
        <DateField
          tense="past"
          label={t('returnDate')}
          value={values.returnDate}
          error={errorOf('returnDate')}
          onChangeText={returnDate => change({returnDate})}
          onBlur={() => touch('returnDate')}
        />
        <DateWarning value={values.returnDate} />
        <TextField
          multiline
          label={t('notes.optional')}
          value={values.notes}
          error={form.problems.notes?.message}
          onChangeText={notes => change({notes})}
        />
      </Panel>
    </FormFrame>
  );
}
