import {
  describeFailure,
  failureOf,
  LoadingOrError,
  sharePdf,
  useAppSelector,
  useServices,
  type ScreenProps,
} from '@companion/core';
import {IconButton, Page, EmptyState, showToast} from '@companion/ui';
import {PdfReader} from '../components/PdfReader';
import {ReviewNotices} from '../components/ReviewNotices';
import {ReviewScreen} from '../components/ReviewScreen';
import {useReview} from '../hooks/useReview';
import {t} from '../i18n';
import {pathOf} from '../pdfs/pdfCache';
import {pdfKey, selectCachedPdf} from '../pdfs/pdfIndexSlice';

export function PdfViewerScreen({route}: ScreenProps<'PdfViewer'>) {
  const {owner} = useServices();
  const review = useReview(route.params.id);
  const {item, view} = review;
  const isStored = useAppSelector(
    state => item !== undefined && selectCachedPdf(state, item) !== undefined,
  );

  const share = () =>
    item &&
    sharePdf(pathOf(owner, pdfKey(item)), item.docNumber).catch(error =>
      showToast({tone: 'danger', message: describeFailure(failureOf(error))}),
    );

  return (
    <ReviewScreen
      review={review}
      actions={
        <IconButton
          icon="share"
          label={t('pdf.share')}
          disabled={!isStored}
          onPress={share}
        />
      }>
      {item?.pdfUrl ? (
        <PdfReader key={item.version} item={item}>
          <ReviewNotices review={review} />
        </PdfReader>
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
