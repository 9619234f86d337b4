import type {DecisionAction} from '@companion/contract';
import {Button, Row} from '@companion/ui';
import type {Review} from '../hooks/useReview';
import {t} from '../i18n';
import {isAwaiting} from '../state/progress';

export const ACTION_DISPLAY = {
  approve: {tone: 'success', icon: 'approve'},
  reject: {tone: 'danger', icon: 'reject'},
} as const;

export const showsDecisionButtons = ({
  actions,
  progress,
  isClosedElsewhere,
}: Review) => actions.length > 0 && !isClosedElsewhere && !isAwaiting(progress);

interface DecisionButtonsProps {
  actions: DecisionAction[];
  /** Not in a header, where on a phone they would take its whole width. */
  grow: boolean;
  disabled: boolean;
  onChoose(action: DecisionAction): void;
}

export function DecisionButtons({
  actions,
  grow,
  disabled,
  onChoose,
}: DecisionButtonsProps) {
  return (
    <Row wrap>
      {actions.map(action => (
        <Button
          key={action}
          grow={grow}
          {...ACTION_DISPLAY[action]}
          label={t(`action.${action}`)}
          disabled={disabled}
          onPress={() => onChoose(action)}
        />
      ))}
    </Row>
  );
}
