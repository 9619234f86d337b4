import type {FiledRequest} from '@companion/contract';
import {appNavigation, useNow} from '@companion/core';
import {Card, IconLine} from '@companion/ui';
import {memo} from 'react';
import {KINDS} from '../kinds';
import type {Draft} from '../state/draftsSlice';
import {standingOf} from './standing';
import {Synopsis} from './Synopsis';
import {useDraftOverview} from '../hooks/useDraftOverview';

export type ListRow = FiledRequest | Draft;

const open = (id: string) => appNavigation.navigate('RequestDetail', {id});

const MyRequestCard = memo(function FiledCard({
  request,
}: {
  request: FiledRequest;
}) {
  const kind = KINDS[request.kind];
  const standing = standingOf(request, useNow());
  return (
    <Card tone={standing.tone} onPress={() => open(request.id)}>
      <Synopsis
        kind={kind}
        summary={kind.summarise(request.payload)}
        standing={standing}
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

const DraftCard = memo(function UnsentCard({draft}: {draft: Draft}) {
  const {kind, summary, standing} = useDraftOverview(draft);
  return (
    <Card tone={standing.tone} onPress={() => open(draft.localId)}>
      <Synopsis kind={kind} summary={summary} standing={standing} />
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
