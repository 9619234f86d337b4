import type {ApprovalItem} from '@companion/contract';
import {
  formatDay,
  STATUS_DISPLAY,
  useAppDispatch,
  useAppSelector,
  useIsConnected,
  useNow,
  useServices,
} from '@companion/core';
import {Badge, Card, Icon, IconLine, shorten, space, Text} from '@companion/ui';
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {shallowEqual} from 'react-redux';
import {notesOf} from '../list/cardNotes';
import {selectCardState} from '../list/cardState';
import {t} from '../list/i18n';
import {dueSoonOf, figureOf, iconOf, titleOf} from '../list/rowText';
import {toggleSelected} from '../list/selection';
import {openItem} from '../state/nextItem';
import {isRefused} from '../state/progress';
import {GiveUpNotice} from './GiveUpNotice';
import {RefusalNotice} from './RefusalNotice';
import {displayStatusOf} from './displayStatus';

// Shortened by itself, so that a long name cannot cut off the date.
const MAX_NAME_LENGTH = 80;

interface ApprovalCardProps {
  row: ApprovalItem;
  /** For a list that mixes tabs. */
  showStatus?: boolean;
}

/** Online it is only an icon, so that rows keep their places as their files arrive. */
function NotReadyOffline() {
  const label = t('card.notReadyOffline');
  return useIsConnected() ? (
    <View role="img" aria-label={label} style={styles.corner}>
      <Icon name="offline" size={14} />
    </View>
  ) : (
    <IconLine icon="offline" text={label} />
  );
}

export const ApprovalCard = memo(({row, showStatus}: ApprovalCardProps) => {
  const dispatch = useAppDispatch();
  const now = useNow();
  const {employee} = useServices();
  const card = useAppSelector(
    state => selectCardState(state, row),
    shallowEqual,
  );
  const {item, decision, progress, isStuck, checked} = card;

  const status = displayStatusOf(item, progress, card.isSending, now);
  const isPlain = status.label === STATUS_DISPLAY[item.status].label;
  const dueSoon = isPlain ? dueSoonOf(item, now) : undefined;
  const title = titleOf(item);
  const figure = figureOf(item);
  const routed = (
    <Text variant="small" tone="muted" style={styles.spacer}>
      {t('card.routed', {
        name: shorten(item.requesterName, MAX_NAME_LENGTH),
        day: formatDay(item.routedAt, now),
      })}
    </Text>
  );
  const toggle = () => dispatch(toggleSelected(item));

  return (
    <>
      <Card
        dense
        tone={status.tone}
        checked={checked}
        onPress={checked === undefined ? () => openItem(item.id) : toggle}
        onLongPress={card.isOpen ? toggle : undefined}>
        {checked === undefined ? (
          <Icon name={iconOf(item)} style={styles.icon} />
        ) : (
          <Icon
            name={checked ? 'checked' : 'unchecked'}
            tone="primary"
            style={styles.icon}
          />
        )}
        <Text variant="strong" numberOfLines={3} style={styles.title}>
          {title}
        </Text>
        <View style={styles.line}>
          <Text variant="small">{item.docNumber}</Text>
          <Text variant="small" tone="muted" style={styles.spacer}>
            {title === item.docType ? null : item.docType}
          </Text>
          {figure && (
            <Text variant="strong" tone="primary">
              {figure}
            </Text>
          )}
        </View>
        {dueSoon || showStatus || !isPlain ? (
          <View style={styles.line}>
            {routed}
            <Badge tone={status.tone} label={dueSoon ?? status.label} />
          </View>
        ) : (
          routed
        )}
        {notesOf(card, employee, now).map((note, index) => (
          <IconLine key={index} {...note} numberOfLines={2} />
        ))}
        {card.isMissingFiles && <NotReadyOffline />}
      </Card>
      {decision && (isStuck || isRefused(progress)) && (
        <View style={styles.failure}>
          {isStuck ? (
            <GiveUpNotice decision={decision} />
          ) : (
            <RefusalNotice decision={decision} />
          )}
        </View>
      )}
    </>
  );
});

export const renderCard = ({item}: {item: ApprovalItem}) => (
  <ApprovalCard row={item} />
);

export const idOf = ({id}: ApprovalItem) => id;

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.s,
  },
  // Placed, since a row around it would cost every card another view.
  icon: {position: 'absolute', top: 10, start: 10},
  corner: {position: 'absolute', top: 11, end: 9},
  title: {marginStart: 22},
  spacer: {flexGrow: 1},
  failure: {marginHorizontal: space.m, marginTop: space.xs},
});
