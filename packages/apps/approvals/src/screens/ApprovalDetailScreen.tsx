import {
  StaleDataNotice,
  LoadingOrError,
  useAppSelector,
  type ScreenProps,
} from '@companion/core';
import {Button, Page} from '@companion/ui';
import {ItemSections} from '../components/ItemSections';
import {ItemSummary} from '../components/ItemSummary';
import {ReviewNotices} from '../components/ReviewNotices';
import {ReviewScreen} from '../components/ReviewScreen';
import {useReview} from '../hooks/useReview';
import {t} from '../i18n';
import {selectFetchedAt} from '../state/latestItems';

interface ApprovalDetailProps {
  id: string;
  isInQueue?: boolean;
  onViewPdf(): void;
}

export function ApprovalDetail({
  id,
  isInQueue,
  onViewPdf,
}: ApprovalDetailProps) {
  const review = useReview(id);
  const {view, item, progress, isCurrent} = review;
  const fetchedAt = useAppSelector(state => selectFetchedAt(state, id));
  return (
    <ReviewScreen review={review} isInQueue={isInQueue}>
      {item ? (
        <ItemSections
          key={`${id}/${item.version}`}
          item={item}
          onRefresh={view.refresh}>
          {fetchedAt !== undefined && (
            <StaleDataNotice
              fetchedAt={fetchedAt}
              failure={view.failure}
              onRetry={view.refresh}
            />
          )}
          <ReviewNotices review={review} />
          <ItemSummary item={item} progress={progress}>
            {item.pdfUrl && (
              <Button
                icon="pdf"
                label={t('detail.viewPdf')}
                disabled={!isCurrent}
                onPress={onViewPdf}
              />
            )}
          </ItemSummary>
        </ItemSections>
      ) : (
        <Page>
          <LoadingOrError {...view} />
        </Page>
      )}
    </ReviewScreen>
  );
}

export function ApprovalDetailScreen({
  route: {params},
  navigation,
}: ScreenProps<'ApprovalDetail'>) {
  // An alert can point this same screen at another item.
  return (
    <ApprovalDetail
      key={params.id}
      id={params.id}
      onViewPdf={() => navigation.navigate('PdfViewer', params)}
    />
  );
}
