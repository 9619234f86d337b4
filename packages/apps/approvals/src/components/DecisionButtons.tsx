import type {DecisionAction} from '@companion/contract';
import {Button, hideToast, Row} from '@companion/ui';
import type {Review} from '../hooks/useReview';
import {t} from '../i18n';
import {isQueued} from '../state/decision';

export const ACTION_DISPLAY = {
  approve: {tone: 'success', icon: 'approve'},
  reject: {tone: 'danger', icon: 'reject'},
} as const;

export const showsDecisionButtons = ({
  item,
  decision,
  isClosedElsewhere,
}: Review) =>
  item?.status === 'pending' && !isClosedElsewhere && !isQueued(decision);

interface DecisionButtonsProps {
  /** Not in a header, where on a phone they would take its whole width. */
  grow: boolean;
  disabled: boolean;
  onChoose(action: DecisionAction): void;
}

export function DecisionButtons({
  grow,
  disabled,
  onChoose,
}: DecisionButtonsProps) {
  const choose = (action: DecisionAction) => {
    hideToast();
    onChoose(action);
  };
  return (
    <Row wrap>
      {(['reject', 'approve'] as const).map(action => (
        <Button
          key={action}
          grow={grow}
          {...ACTION_DISPLAY[action]}
          label={t(`action.${action}`)}
          disabled={disabled}
          onPress={() => choose(action)}
        />
      ))}
    </Row>
  );
}
