import type {FiledRequest} from '@companion/contract';
import {appNavigation} from '@companion/core';
import {Card, IconLine} from '@companion/ui';
import {memo} from 'react';
import {useRequestOverview} from '../hooks/useRequestOverview';
import type {Draft} from '../state/storedDrafts';
import {waitingQuestion} from './displayStatus';
import {RequestSummary} from './RequestSummary';
import {useDraftOverview} from '../hooks/useDraftOverview';

export type ListRow = FiledRequest | Draft;

const open = (id: string) => appNavigation.navigate('RequestDetail', {id});

const MyRequestCard = memo(({request}: {request: FiledRequest}) => {
  const overview = useRequestOverview(request);
  const comment = waitingQuestion(request)?.text ?? request.decisionComment;
  return (
    <Card tone={overview.displayStatus.tone} onPress={() => open(request.id)}>
      <RequestSummary {...overview} comment={comment} />
    </Card>
  );
});

const DraftCard = memo(({draft}: {draft: Draft}) => {
  const {kind, summary, displayStatus} = useDraftOverview(draft);
  return (
    <Card tone={displayStatus.tone} onPress={() => open(draft.localId)}>
      <RequestSummary
        kind={kind}
        summary={summary}
        displayStatus={displayStatus}
      />
      {draft.submitError && !draft.unconfirmed ? (
        <IconLine
          icon="alert"
          tone="danger"
          text={draft.submitError}
          numberOfLines={2}
        />
      ) : null}
    </Card>
  );
});

const timeOf = (row: ListRow) =>
  'id' in row ? Date.parse(row.submittedAt) : row.updatedAt;

export const newestFirst = (rows: ListRow[]) =>
  [...rows].sort((one, other) => timeOf(other) - timeOf(one));

export const keyOfRow = (row: ListRow) => ('id' in row ? row.id : row.localId);

export const renderRow = ({item}: {item: ListRow}) =>
  'id' in item ? <MyRequestCard request={item} /> : <DraftCard draft={item} />;
