import {
  useAppDispatch,
  useAppSelector,
  type ScreenProps,
} from '@companion/core';
import {AfterPaint, TapScope, useAfterPaint} from '@companion/ui';
import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {ReviewSummary} from '../components/ReviewSummary';
import {selectItem} from '../state/latestItems';
import {reviewQueueSlice} from '../state/reviewQueue';
import {ApprovalDetail} from './ApprovalDetailScreen';
import {PdfViewer} from './PdfViewerScreen';

/** Names the document in the route, as a detail's does, so that its alerts are read. That redraws the navigator, so the document comes first. */
function ShownDocumentParam({id}: {id?: string}) {
  const navigation =
    useNavigation<ScreenProps<'ApprovalReview'>['navigation']>();
  const shownId = useAfterPaint(id);
  useEffect(() => navigation.setParams({id: shownId}), [navigation, shownId]);
  return null;
}

/** Review: one document after another on a single screen, then a summary. */
export function ApprovalReviewScreen({
  navigation,
}: ScreenProps<'ApprovalReview'>) {
  const dispatch = useAppDispatch();
  const id = useAppSelector(({reviewQueue}) =>
    reviewQueue.ids.at(reviewQueue.position),
  );
  const hasNoPdf = useAppSelector(state => {
    const item = id === undefined ? undefined : selectItem(state, id);
    return item !== undefined && !item.pdfUrl;
  });
  // It outlasts a document that has no PDF.
  const [prefersPdf, setPrefersPdf] = useState(false);
  const showsPdf = prefersPdf && id !== undefined && !hasNoPdf;

  // Back goes from the PDF to its detail, as it does outside a Review.
  usePreventRemove(showsPdf, ({data: {action}}) =>
    ['GO_BACK', 'POP'].includes(action.type)
      ? setPrefersPdf(false)
      : navigation.dispatch(action),
  );
  useEffect(
    () => () => {
      dispatch(reviewQueueSlice.actions.ended());
    },
    [dispatch],
  );

  // The header and footer stay mounted, which keeps a screen reader's place and a toast's.
  return (
    <>
      <AfterPaint>
        <ShownDocumentParam id={id} />
      </AfterPaint>
      {id === undefined ? (
        <ReviewSummary />
      ) : (
        <TapScope subject={id}>
          {showsPdf ? (
            <PdfViewer id={id} isInQueue />
          ) : (
            <ApprovalDetail
              id={id}
              isInQueue
              onViewPdf={() => setPrefersPdf(true)}
            />
          )}
        </TapScope>
      )}
    </>
  );
}
