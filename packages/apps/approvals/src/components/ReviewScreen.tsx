import type {ItemAction} from '@companion/contract';
import {useAppDispatch, useAppSelector} from '@companion/core';
import {
  Button,
  HeaderPanel,
  hideToast,
  IconButton,
  useLargeText,
  Screen,
  useShortWindow,
} from '@companion/ui';
import {StackActions, useNavigation} from '@react-navigation/native';
import {useState, type PropsWithChildren, type ReactNode} from 'react';
import type {Review} from '../hooks/useReview';
import {t} from '../i18n';
import type {Decision} from '../state/decision';
import {selectCanAsk} from '../state/questions';
import {continueAfter, goToNextItem} from '../state/reviewQueue';
import {AskSheet} from './AskSheet';
import {ClosedNotice} from './ClosedNotice';
import {DecisionButtons, showsDecisionButtons} from './DecisionButtons';
import {DecisionSheet} from './DecisionSheet';
import {ReviewBar} from './ReviewBar';
import {showQueuedToast} from './toasts';

interface ReviewScreenProps {
  review: Review;
  /** In a Review, where a decision leads to the next document and not to the list. */
  isInQueue?: boolean;
  subtitle?: string;
  actions?: ReactNode;
}

function AskButton({onPress}: {onPress(): void}) {
  const props = {icon: 'comment', label: t('ask.action'), onPress} as const;
  // A large label would crowd out the document's number and amount.
  return useLargeText() ? (
    <IconButton {...props} />
  ) : (
    <Button look="plain" {...props} />
  );
}

/** The frame that Approval Detail and the PDF Viewer share, with the way to decide. */
export function ReviewScreen({
  review,
  isInQueue,
  subtitle,
  actions,
  children,
}: PropsWithChildren<ReviewScreenProps>) {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const {item} = review;
  const [sheet, setSheet] = useState<{id?: string; action: ItemAction}>();
  // A sheet never passes from one document to the next.
  const action = sheet?.id === item?.id ? sheet?.action : undefined;
  const canAsk = useAppSelector(state => item && selectCanAsk(state, item));
  const openSheet = (chosen: ItemAction) => {
    hideToast();
    setSheet({id: item?.id, action: chosen});
  };
  const closeSheet = () => setSheet(undefined);
  // In landscape, a footer would leave too little of the page.
  const isShort = useShortWindow();
  const buttons = showsDecisionButtons(review) && (
    <DecisionButtons
      actions={review.actions}
      grow={!isShort}
      disabled={!review.canDecide}
      onChoose={openSheet}
    />
  );

  // In the buttons' place, so that it is seen however far the page is scrolled.
  const closed = item && review.isClosedElsewhere && (
    <ClosedNotice inFooter item={item} />
  );

  const onDecided = (decisions: Decision[]) => {
    closeSheet();
    if (isInQueue) {
      dispatch(continueAfter(decisions));
      return;
    }
    navigation.dispatch(StackActions.popToTop());
    // Once the list is drawn.
    setTimeout(() => decisions.forEach(one => dispatch(showQueuedToast(one))));
  };
  const onAsked = () => {
    closeSheet();
    if (isInQueue) {
      dispatch(goToNextItem());
    }
  };
  const title = item?.docNumber ?? t('detail.title');
  const bar = isInQueue && (
    <ReviewBar docNumber={title} canDecide={Boolean(buttons)} />
  );

  return (
    <Screen footer={closed || (!isShort && buttons)}>
      <HeaderPanel
        title={title}
        subtitle={subtitle}
        onBack={navigation.goBack}
        actions={
          <>
            {isShort && bar}
            {canAsk && <AskButton onPress={() => openSheet('ask')} />}
            {isShort && buttons}
            {actions}
          </>
        }>
        {!isShort && bar}
      </HeaderPanel>
      {children}
      {item && action === 'ask' && (
        <AskSheet
          item={item}
          isClosedElsewhere={review.isClosedElsewhere}
          onQueued={onAsked}
          onClose={closeSheet}
        />
      )}
      {item && action && action !== 'ask' && (
        <DecisionSheet
          key={action}
          item={item}
          review={review}
          action={action}
          onQueued={onDecided}
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
}
