import {Column, Toggle, useLargeText} from '@companion/ui';
import {memo, useCallback} from 'react';
import {StyleSheet} from 'react-native';
import {TypedDateField} from '../../forms/DateField';
import type {DraftForm} from '../../forms/DraftForm';
import {t} from './i18n';
import type {LeaveValues} from './values';

interface RangeEndProps extends Pick<
  DraftForm<LeaveValues>,
  'change' | 'touch'
> {
  end: 'start' | 'end';
  text: string;
  error?: string;
  /** Undefined if the leave type is taken in whole days. */
  isHalf?: boolean;
  canHalve: boolean;
}

/** The start or the end of a leave: its date, and whether it is half a day. */
export const RangeEnd = memo(
  ({end, text, error, isHalf, canHalve, change, touch}: RangeEndProps) => {
    const halve = useCallback(
      (next: boolean) => change({[`${end}Half`]: next}),
      [change, end],
    );
    return (
      <Column gap="s" style={useLargeText() ? styles.stacked : styles.beside}>
        <TypedDateField
          label={t(end)}
          value={text}
          error={error}
          onChangeText={typed => change({[end]: typed})}
          onBlur={() => touch(end)}
        />
        {isHalf !== undefined && (
          <Toggle
            label={t(`${end}.half`)}
            value={isHalf}
            disabled={!canHalve}
            onChange={halve}
          />
        )}
      </Column>
    );
  },
);

const styles = StyleSheet.create({beside: {flex: 1}, stacked: {width: '100%'}});
