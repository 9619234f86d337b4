import {
  FileContent,
  LoadingOrError,
  markStale,
  pdfFile,
  ShareButton,
  useAppDispatch,
  type ScreenProps,
} from '@companion/core';
import {EmptyState, isolateDirection, Page} from '@companion/ui';
import {amountOf} from '../components/format';
import {ReviewNotices} from '../components/ReviewNotices';
import {ReviewScreen} from '../components/ReviewScreen';
import {useReview} from '../hooks/useReview';
import {t} from '../i18n';

export function PdfViewer({id, isInQueue}: {id: string; isInQueue?: boolean}) {
  const dispatch = useAppDispatch();
  const review = useReview(id);
  const {item, view} = review;
  const file = item && pdfFile(item);
  const facts = item
    ? [amountOf(item), isolateDirection(item.requesterName)]
    : [];

  return (
    <ReviewScreen
      review={review}
      isInQueue={isInQueue}
      subtitle={facts.filter(Boolean).join(' · ')}
      actions={file && <ShareButton key={id} file={file} />}>
      {file ? (
        <FileContent
          key={id}
          file={file}
          onRefused={() => dispatch(markStale('pendingApprovals'))}>
          <ReviewNotices review={review} />
        </FileContent>
      ) : (
        <Page centered>
          {item ? (
            <EmptyState icon="pdf" tone="neutral" title={t('pdf.none')} />
          ) : (
            <LoadingOrError {...view} />
          )}
        </Page>
      )}
    </ReviewScreen>
  );
}

export const PdfViewerScreen = ({route}: ScreenProps<'PdfViewer'>) => (
  <PdfViewer key={route.params.id} id={route.params.id} />
);
