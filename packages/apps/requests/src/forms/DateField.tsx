import {readDate} from '@companion/contract';
import {formatDate, today} from '@companion/core';
import {IconButton, Sheet, TextField, type TextFieldProps} from '@companion/ui';
import {useState} from 'react';
import {MonthCalendar} from '../components/calendar/MonthCalendar';
import {monthOf} from '../components/calendar/months';
import {t} from '../i18n';

interface DateFieldProps extends TextFieldProps {
  value: string;
  onChangeText(text: string): void;
}

/** A date as it is typed, in any usual notation. */
export const TypedDateField = (props: DateFieldProps) => (
  <TextField
    autoCorrect={false}
    autoCapitalize="none"
    enterKeyHint="done"
    placeholder={t('date.example', {date: formatDate(today())})}
    {...props}
  />
);

function DaySheet({
  title,
  date,
  onPick,
  onClose,
}: {
  title: string;
  date?: string;
  onPick(date: string): void;
  onClose(): void;
}) {
  const [month, setMonth] = useState(monthOf(date ?? today()));
  return (
    <Sheet title={title} onClose={onClose}>
      <MonthCalendar
        month={month}
        onMonthChange={setMonth}
        first={date}
        last={date}
        onPick={onPick}
      />
    </Sheet>
  );
}

/** A date that is typed, or picked from a calendar. */
export function DateField(props: DateFieldProps) {
  const [isPicking, setPicking] = useState(false);
  const label = props['aria-label'] ?? props.label;
  return (
    <>
      <TypedDateField
        {...props}
        accessory={
          <IconButton
            icon="calendar"
            label={t('date.choose', {label})}
            onPress={() => setPicking(true)}
          />
        }
      />
      {isPicking && (
        <DaySheet
          title={label}
          date={readDate(props.value).date}
          onClose={() => setPicking(false)}
          onPick={date => {
            props.onChangeText(formatDate(date));
            setPicking(false);
          }}
        />
      )}
    </>
  );
}
