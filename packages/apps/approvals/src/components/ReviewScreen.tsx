import type {DecisionAction} from '@companion/contract';
import {useAppDispatch} from '@companion/core';
import {HeaderPanel, Screen, useShortWindow} from '@companion/ui';
import {StackActions, useNavigation} from '@react-navigation/native';
import {useState, type PropsWithChildren, type ReactNode} from 'react';
import type {Review} from '../hooks/useReview';
import {t} from '../i18n';
import {ClosedNotice} from './ClosedNotice';
import {DecisionButtons, showsDecisionButtons} from './DecisionButtons';
import {DecisionSheet} from './DecisionSheet';
import {showQueuedToast} from './toasts';

interface ReviewScreenProps {
  review: Review;
  subtitle?: string;
  actions?: ReactNode;
}

/** The frame that Approval Detail and the PDF Viewer share, with the way to decide. */
export function ReviewScreen({
  review,
  subtitle,
  actions,
  children,
}: PropsWithChildren<ReviewScreenProps>) {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const [action, setAction] = useState<DecisionAction>();
  const {item} = review;
  // In landscape, a footer would leave too little of the page.
  const isShort = useShortWindow();
  const buttons = showsDecisionButtons(review) && (
    <DecisionButtons
      actions={review.actions}
      grow={!isShort}
      disabled={!review.canDecide}
      onChoose={setAction}
    />
  );

  // In the buttons' place, so that it is seen however far the page is scrolled.
  const closed = item && review.isClosedElsewhere && (
    <ClosedNotice inFooter item={item} />
  );

  const returnToList = () => {
    setAction(undefined);
    navigation.dispatch(StackActions.popToTop());
    if (item && action) {
      // Once the list is drawn.
      setTimeout(() => dispatch(showQueuedToast(item, action)));
    }
  };

  return (
    <Screen footer={closed || (!isShort && buttons)}>
      <HeaderPanel
        title={item?.docNumber ?? t('detail.title')}
        subtitle={subtitle}
        onBack={navigation.goBack}
        actions={
          <>
            {isShort && buttons}
            {actions}
          </>
        }
      />
      {children}
      {item && action && (
        <DecisionSheet
          key={action}
          item={item}
          review={review}
          action={action}
          onQueued={returnToList}
          onClose={() => setAction(undefined)}
        />
      )}
    </Screen>
  );
}
