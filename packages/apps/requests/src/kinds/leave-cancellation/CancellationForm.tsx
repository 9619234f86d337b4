import {formatDateRange} from '@companion/core';
import {Divider, IconLine, Panel, Row, Text, TextField} from '@companion/ui';
import {FooterNote} from '../../forms/FooterNote';
import {FormFrame} from '../../forms/FormFrame';
import type {FormProps} from '../Kind';
import {formatDays} from '../leave/formatDays';
import {t} from './i18n';
import type {CancellationValues} from './values';

function effectOf({atOnce}: CancellationValues) {
  if (atOnce === undefined) {
    return t('untilApproved');
  }
  return t(atOnce ? 'atOnce' : 'needsApproval');
}

export function CancellationForm({
  form,
}: FormProps<CancellationValues, object>) {
  const {values, problems, change} = form;
  const blocker = problems.leaveRequestId?.message;
  return (
    <FormFrame
      form={form}
      isBlocked={Boolean(blocker)}
      footerSummary={
        <FooterNote
          silent={!blocker}
          tone={blocker ? 'danger' : 'neutral'}
          text={blocker ?? effectOf(values)}
        />
      }>
      <Panel title={values.leaveTypeName}>
        <IconLine
          icon="calendar"
          text={formatDateRange(values.leaveStartDate, values.leaveEndDate)}
        />
        <Divider />
        <Row accessible wrap spread>
          <Text>{t('daysBack')}</Text>
          <Text variant="heading" tone="primary">
            {formatDays(values.durationDays)}
          </Text>
        </Row>
      </Panel>
      <Panel>
        <TextField
          multiline
          label={t('reason.optional')}
          value={values.reason}
          error={problems.reason?.message}
          onChangeText={reason => change({reason})}
        />
      </Panel>
    </FormFrame>
  );
}
