import type {ApprovalItem} from '@companion/contract';
import {formatNumber, Timeline, useAppSelector} from '@companion/core';
import {
  CardList,
  Divider,
  DetailRow,
  Panel,
  space,
  useAfterPaint,
} from '@companion/ui';
import {Fragment, memo, useMemo, type PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';
import {t} from '../i18n';
import {selectQueuedQuestion} from '../state/questionsSlice';
import {ItemAttachments} from './ItemAttachments';
import {ItemLine} from './ItemLine';
import {LeavePanel} from './LeavePanel';

const LINES_IN_A_PANEL = 20;

const Lines = memo(({item, from}: {item: ApprovalItem; from: number}) => {
  const lines = item.lines.slice(from, from + LINES_IN_A_PANEL);
  const title =
    item.lines.length > LINES_IN_A_PANEL
      ? t('detail.someLines', {
          from: formatNumber(from + 1),
          to: formatNumber(from + lines.length),
          total: formatNumber(item.lines.length),
        })
      : t('detail.lines');
  return (
    <View style={styles.section}>
      <Panel title={title}>
        {lines.map((line, index) => (
          <Fragment key={index}>
            {index > 0 && <Divider />}
            <ItemLine item={item} line={line} />
          </Fragment>
        ))}
      </Panel>
    </View>
  );
});

const Fields = memo(({item}: {item: ApprovalItem}) => {
  const fields = item.fields.filter(
    ({label}) => !item.leave?.repeatedFields?.includes(label),
  );
  return (
    fields.length > 0 && (
      <Panel title={t('detail.fields')}>
        {fields.map((field, index) => (
          <DetailRow key={index} {...field} />
        ))}
      </Panel>
    )
  );
});

const Routing = memo(({item}: {item: ApprovalItem}) => {
  const {id, steps, documentStatus, messages} = item;
  const question = useAppSelector(state => selectQueuedQuestion(state, id));
  if (steps.length === 0 && !messages?.length && !question) {
    return null;
  }
  return (
    <View style={styles.section}>
      <Panel title={t('detail.trail')}>
        <Timeline
          steps={steps}
          status={documentStatus}
          messages={messages}
          queued={
            question && {
              icon: 'send',
              tone: 'primary',
              title: t('ask.timeline.title'),
              detail: t(
                question.attempted
                  ? 'ask.timeline.unconfirmed'
                  : 'ask.timeline.notSent',
              ),
              comment: question.text,
            }
          }
        />
      </Panel>
    </View>
  );
});

interface ItemSectionsProps {
  item: ApprovalItem;
  onRefresh(): Promise<unknown>;
}

/** The whole document as text, under its children. It is one scroll, with only the lines near the screen mounted. */
export function ItemSections({
  item,
  onRefresh,
  children,
}: PropsWithChildren<ItemSectionsProps>) {
  // What is below the fields can arrive while the screen slides in.
  const isPainted = useAfterPaint(true, false);
  const panels = isPainted
    ? Math.ceil(item.lines.length / LINES_IN_A_PANEL)
    : 0;
  const starts = useMemo(
    () => Array.from({length: panels}, (_, index) => index * LINES_IN_A_PANEL),
    [panels],
  );
  return (
    <CardList
      data={starts}
      keyExtractor={String}
      renderItem={({item: from}) => <Lines item={item} from={from} />}
      initialNumToRender={1}
      maxToRenderPerBatch={1}
      // A panel is taller than the screen, so one each way is enough.
      windowSize={3}
      onRefresh={onRefresh}
      ListHeaderComponent={
        <View style={styles.section}>
          {children}
          {item.leave && (
            <LeavePanel
              leave={item.leave}
              isPending={item.status === 'pending'}
            />
          )}
          <Fields item={item} />
          {isPainted && <ItemAttachments item={item} />}
        </View>
      }
      ListFooterComponent={isPainted ? <Routing item={item} /> : undefined}
    />
  );
}

const styles = StyleSheet.create({
  section: {gap: space.m, paddingHorizontal: space.m, paddingTop: space.m},
});
