import {Notice} from '@companion/ui';
import type {ResourceView} from '../cache/useResource';
import {t} from '../i18n';
import {StaleDataNotice} from './StaleDataNotice';

/** Says how many rows a list had to leave out. */
export function UnreadableNotice({count}: {count: number}) {
  return count > 0 ? (
    <Notice tone="waiting" message={t('unreadable', {count})} />
  ) : null;
}

/**
 * For any screen that shows the ERP's data: how old it is when it cannot be refreshed, and what
 * could not be read. Several views share one notice. With nothing to say it draws nothing.
 */
export function ResourceNotice({views}: {views: ResourceView<unknown>[]}) {
  const shown = views.filter(({pages, isOffered}) => pages && isOffered);
  const failed = shown.filter(({failure}) => failure);
  const stale = failed.length > 0 ? failed : shown;
  const times = stale.flatMap(({pages}) => pages?.[0]?.fetchedAt ?? []);
  return (
    <>
      {times.length > 0 && (
        <StaleDataNotice
          fetchedAt={Math.min(...times)}
          failure={failed[0]?.failure}
          onRetry={() => stale.forEach(({refresh}) => refresh())}
        />
      )}
      <UnreadableNotice
        count={shown.reduce((sum, {unreadable}) => sum + unreadable, 0)}
      />
    </>
  );
}
