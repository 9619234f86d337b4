import {Notice} from '@companion/ui';
import {t} from '../i18n';
import {describeFailure} from '../network/describeFailure';
import {useAsyncAction} from '../network/useAsyncAction';
import {useAppDispatch, useAppSelector} from '../session/hooks';
import type {AppThunk, RootState} from '../session/store';

interface DamagedRecordsNoticeProps {
  /** From `defineUnsentRecords`. */
  records: {
    selectUnreadableCount(state: RootState): number;
    discardUnreadable(): AppThunk<Promise<void>>;
  };
  message(count: number): string;
}

/** Reports unsent work that cannot be read. Dismissing it deletes that work. */
export function DamagedRecordsNotice({
  records,
  message,
}: DamagedRecordsNoticeProps) {
  const dispatch = useAppDispatch();
  const count = useAppSelector(records.selectUnreadableCount);
  const {failure, run} = useAsyncAction();
  return count > 0 ? (
    <Notice
      tone="danger"
      message={failure ? describeFailure(failure) : message(count)}
      action={{
        label: t('dismiss'),
        onPress: () => run(() => dispatch(records.discardUnreadable())),
      }}
    />
  ) : null;
}
