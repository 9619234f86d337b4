import {readDate, type DateTense} from '@companion/contract';
import {formatDate, today} from '@companion/core';
import {IconButton, Sheet, TextField, type TextFieldProps} from '@companion/ui';
import {useState} from 'react';
import {
  CalendarRange,
  MonthCalendar,
} from '../components/calendar/MonthCalendar';
import {monthOf} from '../components/calendar/months';
import {t} from '../i18n';
import {readTypedDate} from './rules';
import {useTypedText, type TypedProps} from './useTypedText';

type DateFieldProps = TextFieldProps &
  TypedProps & {
    /** Settles a year that is left out. */
    tense?: DateTense;
  };

/** A date that is typed in any usual notation. Its value is `YYYY-MM-DD` once it can be read. */
export function TypedDateField({tense, ...props}: DateFieldProps) {
  const {date} = readDate(props.value);
  const written = date && formatDate(date);
  const typed = useTypedText(props, {
    read: text => readTypedDate(text, tense).date,
    write: () => written,
  });
  const isRewritten = date && typed.value !== written;
  return (
    <TextField
      autoCorrect={false}
      autoCapitalize="none"
      enterKeyHint="done"
      placeholder={
        typed.value ? undefined : t('date.example', {date: formatDate(today())})
      }
      {...props}
      {...typed}
      hint={
        isRewritten
          ? t('date.readAs', {date: formatDate(date, 'ddd D MMM YYYY')})
          : props.hint
      }
    />
  );
}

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
      <CalendarRange first={date} last={date}>
        <MonthCalendar month={month} onMonthChange={setMonth} onPick={onPick} />
      </CalendarRange>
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
            props.onChangeText(date);
            setPicking(false);
          }}
        />
      )}
    </>
  );
}
