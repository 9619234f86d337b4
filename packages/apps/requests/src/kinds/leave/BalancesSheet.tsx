import {balanceOn, type LapsingDays, type LeaveType} from '@companion/contract';
import {
  formatDate,
  ResourceNotice,
  today,
  type ResourceView,
} from '@companion/core';
import {
  Column,
  Divider,
  IconLine,
  Row,
  Sheet,
  Text,
  themedStyles,
} from '@companion/ui';
import {Fragment} from 'react';
import {View} from 'react-native';
import {formatDays, formatFreeDays} from './formatDays';
import {formatShortDate} from './formatRange';
import {t} from './i18n';
import {UnavailableTypes, type LeaveTypeList} from './UnavailableTypes';

export function LapsingLine({days, lastDay}: LapsingDays) {
  const text = t('lapse.useBy', {
    days: formatDays(days),
    date: formatShortDate(lastDay),
  });
  return <IconLine icon="clock" tone="waiting" text={text} />;
}

/** How a balance divides. The lines under it say the same in words. */
function BalanceBar({free, pending}: {free: number; pending: number}) {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.bar}>
      {free > 0 && <View style={[styles.free, {flexGrow: free}]} />}
      <View style={[styles.pending, {flexGrow: pending}]} />
    </View>
  );
}

function TypeBalance({type, date}: {type: LeaveType; date: string}) {
  const {before, pending, lessPending} = balanceOn(type, date);
  const free = lessPending.before;
  const later = (type.laterBalances ?? [])
    .map(({from}) => from)
    .filter(from => from > date)
    .sort();
  return (
    <Column accessible gap="xs">
      <Row wrap spread>
        <Text variant="strong" numberOfLines={3}>
          {type.name}
        </Text>
        <Text
          variant="label"
          tone={free === null ? 'muted' : free < 0 ? 'danger' : 'primary'}>
          {free === null ? t('balances.unlimited') : formatFreeDays(free)}
        </Text>
      </Row>
      {pending > 0 && free !== null && (
        <BalanceBar free={free} pending={pending} />
      )}
      {pending > 0 && (
        <IconLine
          icon="waiting"
          text={t(before === null ? 'glance.pending' : 'balance.pending', {
            days: formatDays(pending),
            balance: formatDays(before ?? 0),
          })}
        />
      )}
      {lessPending.lapsing
        .filter(({lastDay}) => lastDay >= date)
        .map((part, index) => (
          <LapsingLine key={index} {...part} />
        ))}
      {later.map(from => {
        const days = balanceOn(type, from).lessPending.before;
        return (
          <IconLine
            key={from}
            icon="calendar"
            text={t('balances.later', {
              date: formatDate(from),
              free:
                days === null ? t('glance.unlimited') : formatFreeDays(days),
            })}
          />
        );
      })}
    </Column>
  );
}

interface BalancesSheetProps {
  list: LeaveTypeList;
  nextLeave: string | undefined;
  views: ResourceView<unknown>[];
  onClose(): void;
}

export function BalancesSheet({
  list,
  nextLeave,
  views,
  onClose,
}: BalancesSheetProps) {
  return (
    <Sheet title={t('balances.title')} onClose={onClose}>
      <ResourceNotice views={views} />
      {nextLeave ? <IconLine icon="leave" text={nextLeave} /> : null}
      {list.items.map((type, index) => (
        <Fragment key={type.id}>
          {index > 0 && <Divider />}
          <TypeBalance type={type} date={today()} />
        </Fragment>
      ))}
      {list.unavailable?.length ? <Divider /> : null}
      <UnavailableTypes unavailable={list.unavailable} />
    </Sheet>
  );
}

const useStyles = themedStyles(({primary, waiting}) => ({
  bar: {flexDirection: 'row', gap: 3, height: 8, marginVertical: 2},
  free: {borderRadius: 4, backgroundColor: primary.strong},
  pending: {borderRadius: 4, backgroundColor: waiting.strong},
}));
