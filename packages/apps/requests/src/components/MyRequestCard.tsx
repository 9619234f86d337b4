import type {FiledRequest} from '@companion/contract';
import {appNavigation, useNow} from '@companion/core';
import {Card, IconLine} from '@companion/ui';
import {memo} from 'react';
import {KINDS} from '../kinds';
import type {Draft} from '../state/draftsSlice';
import {displayStatusOf} from './displayStatus';
import {RequestSummary} from './RequestSummary';
import {useDraftOverview} from '../hooks/useDraftOverview';

export type ListRow = FiledRequest | Draft;

const open = (id: string) => appNavigation.navigate('RequestDetail', {id});

const MyRequestCard = memo(({request}: {request: FiledRequest}) => {
  const kind = KINDS[request.kind];
  const displayStatus = displayStatusOf(request, useNow());
  return (
    <Card tone={displayStatus.tone} onPress={() => open(request.id)}>
      <RequestSummary
        kind={kind}
        summary={kind.summarise(request.payload)}
        displayStatus={displayStatus}
      />
      {request.decisionComment ? (
        <IconLine
          icon="comment"
          text={request.decisionComment}
          numberOfLines={2}
        />
      ) : null}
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
      {draft.setback && !draft.unconfirmed ? (
        <IconLine
          icon="alert"
          tone="danger"
          text={draft.setback}
          numberOfLines={2}
        />
      ) : null}
    </Card>
  );
});

export const keyOfRow = (row: ListRow) => ('id' in row ? row.id : row.localId);

export const renderRow = ({item}: {item: ListRow}) =>
  'id' in item ? <MyRequestCard request={item} /> : <DraftCard draft={item} />;
