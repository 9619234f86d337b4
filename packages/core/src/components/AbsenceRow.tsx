import type {Absence} from '@companion/contract';
import {Row, Text} from '@companion/ui';
import {formatLeaveRange} from '../time/format';

/** A colleague who is off, and when. */
export function AbsenceRow({absence}: {absence: Absence}) {
  return (
    <Row accessible wrap spread>
      <Text numberOfLines={2}>{absence.name}</Text>
      <Text variant="small" tone="muted">
        {formatLeaveRange(absence)}
      </Text>
    </Row>
  );
}
