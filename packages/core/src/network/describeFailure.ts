import {t} from '../i18n';
import {formatBytes} from '../i18n/formatBytes';
import type {Failure} from './failure';

/** A sentence for the user. A refusal is given in the ERP's own words. */
export function describeFailure(failure: Failure) {
  switch (failure.kind) {
    case 'refused':
      return (
        failure.problem.detail ||
        failure.problem.title ||
        t('failure.refused', {status: failure.status})
      );
    case 'httpError':
      return t('failure.httpError', {status: failure.status});
    case 'replyTooLarge':
      return t('failure.replyTooLarge', {limit: formatBytes(failure.limit)});
    case 'tooLarge':
      return t('failure.tooLarge', {
        size: formatBytes(failure.bytes),
        limit: formatBytes(failure.limit),
      });
    default:
      return t(`failure.${failure.kind}`);
  }
}
