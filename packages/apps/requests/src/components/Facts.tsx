import {Fact} from '@companion/ui';

/** Labels and values. One with no value is left out. */
export function Facts({of}: {of: [label: string, value?: string | null][]}) {
  return of.map(([label, value], index) =>
    value ? <Fact key={index} label={label} value={value} /> : null,
  );
}
