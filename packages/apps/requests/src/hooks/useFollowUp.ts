import {canResubmit, isCancelled, type FiledRequest} from '@companion/contract';
import {useAppDispatch, useAppSelector} from '@companion/core';
import {hideToast} from '@companion/ui';
import {t} from '../i18n';
import {selectNewKinds} from '../kinds';
import {copyRequest, fixRequest} from '../state/copies';
import {useStackNavigation} from './useStackNavigation';

const FOLLOW_UPS = {
  fix: {start: fixRequest, icon: 'edit', look: 'solid', label: t('fix.button')},
  copy: {
    start: copyRequest,
    icon: 'copy',
    look: 'tinted',
    label: t('detail.copy'),
  },
} as const;

function followUpOf(request: FiledRequest) {
  if (canResubmit(request)) {
    return FOLLOW_UPS.fix;
  }
  return request.status === 'withdrawn' ||
    (request.kind === 'leave' && isCancelled(request))
    ? FOLLOW_UPS.copy
    : undefined;
}

/** The button that starts a new draft from a request that came to nothing, if there is one. */
export function useFollowUp(request: FiledRequest) {
  const dispatch = useAppDispatch();
  const navigation = useStackNavigation();
  const isOffered = useAppSelector(state =>
    selectNewKinds(state).some(({name}) => name === request.kind),
  );
  const followUp = isOffered && followUpOf(request);
  if (!followUp) {
    return undefined;
  }
  const {start, ...button} = followUp;
  return {
    ...button,
    onPress() {
      hideToast();
      navigation.replace('RequestForm', {
        kind: request.kind,
        localId: dispatch(start(request)),
      });
    },
  };
}
