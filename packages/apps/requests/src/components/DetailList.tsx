import {DetailRow} from '@companion/ui';

/** Labels and values. One with no value is left out. */
export function DetailList({
  of,
}: {
  of: [label: string, value?: string | null][];
}) {
  return of.map(([label, value], index) =>
    value ? <DetailRow key={index} label={label} value={value} /> : null,
  );
}
