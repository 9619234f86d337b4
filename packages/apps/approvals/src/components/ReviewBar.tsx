import {useAppDispatch, useAppSelector} from '@companion/core';
import {
  Button,
  Column,
  FOOTER_TEXT_SCALE,
  ProgressBar,
  Row,
  Text,
  useAnnouncement,
  useShortWindow,
} from '@companion/ui';
import {t} from '../i18n';
import {goToNextItem} from '../state/reviewQueue';

/** Where the user is in a Review, and the way on without a decision. */
export function ReviewBar({
  docNumber,
  canDecide,
}: {
  docNumber: string;
  canDecide: boolean;
}) {
  const dispatch = useAppDispatch();
  const index = useAppSelector(state => state.reviewQueue.position);
  const total = useAppSelector(state => state.reviewQueue.ids.length);
  const position = t('review.position', {position: index + 1, total});
  useAnnouncement(t('review.announcement', {position, number: docNumber}));
  const isShort = useShortWindow();
  return (
    <Row gap="m">
      <Text
        testID="position"
        variant="strong"
        maxFontSizeMultiplier={FOOTER_TEXT_SCALE}>
        {position}
      </Text>
      {!isShort && (
        <Column grow>
          <ProgressBar label={t('review.progress')} fraction={index / total} />
        </Column>
      )}
      <Button
        look="plain"
        label={t(canDecide ? 'review.skip' : 'review.next')}
        onPress={() => dispatch(goToNextItem())}
      />
    </Row>
  );
}
