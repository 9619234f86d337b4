import type {DecisionAction} from '@companion/contract';
import {useAppDispatch, useAppSelector} from '@companion/core';
import {useBackButton} from '@companion/ui';
import {useCallback, useState} from 'react';
import {DecisionButtons} from '../components/DecisionButtons';
import {BatchSheet} from './BatchSheet';
import {endSelection, selectSelectedCount} from './selection';

const ACTIONS: DecisionAction[] = ['reject', 'approve'];

export function SelectionFooter() {
  const dispatch = useAppDispatch();
  const isEmpty = useAppSelector(state => selectSelectedCount(state) === 0);
  const [action, setAction] = useState<DecisionAction>();
  useBackButton(useCallback(() => dispatch(endSelection()), [dispatch]));

  return (
    <>
      <DecisionButtons
        grow
        actions={ACTIONS}
        disabled={isEmpty}
        onChoose={setAction}
      />
      {action && (
        <BatchSheet action={action} onClose={() => setAction(undefined)} />
      )}
    </>
  );
}
