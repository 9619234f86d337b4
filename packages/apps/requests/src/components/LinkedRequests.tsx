import type {FiledRequest} from '@companion/contract';
import {STATUS_DISPLAY} from '@companion/core';
import {hideToast, MenuRow, Panel, type IconName} from '@companion/ui';
import {useStackNavigation} from '../hooks/useStackNavigation';
import {t} from '../i18n';

interface Link {
  id?: string | null;
  icon: IconName;
  label: string;
  hint?: string;
}

function linksOf(request: FiledRequest): Link[] {
  const cancellation = request.kind === 'leave' ? request.cancellation : null;
  return [
    {
      id: request.previousRequestId,
      icon: 'reject',
      label: t('link.previous'),
      hint: t('link.previousHint'),
    },
    {
      id: request.nextRequestId,
      icon: 'send',
      label: t('link.next'),
      hint: t('link.nextHint'),
    },
    {
      id: cancellation?.requestId,
      icon: 'withdraw',
      label: t('link.cancellation'),
      hint: cancellation ? STATUS_DISPLAY[cancellation.status].label : '',
    },
    {
      id:
        'leaveRequestId' in request.payload
          ? request.payload.leaveRequestId
          : null,
      icon: 'leave',
      label: t('link.leave'),
    },
  ];
}

/** The requests that this one follows from, or led to. */
export function LinkedRequests({request}: {request: FiledRequest}) {
  const navigation = useStackNavigation();
  const rows = linksOf(request).flatMap(({id, ...row}) =>
    id ? (
      <MenuRow
        key={row.label}
        {...row}
        onPress={() => {
          hideToast();
          navigation.push('RequestDetail', {id});
        }}
      />
    ) : (
      []
    ),
  );
  return rows.length > 0 && <Panel>{rows}</Panel>;
}
