import type {ApprovalItem} from '@companion/contract';
import {formatNumber} from '@companion/core';
import {Text, type Tone} from '@companion/ui';
import {t} from '../i18n';
import {summaryOf, type VersionSummary} from '../state/openedVersions';
import {amountOf} from './format';

const MAX_SHOWN = 8;

/** By label. Fields that share a label are joined. */
function valuesOf(summary: VersionSummary) {
  const values = new Map<string, string | undefined>();
  const add = (label: string, value?: string | null) =>
    values.set(
      label,
      [values.get(label), value].filter(Boolean).join('; ') || undefined,
    );
  add(t('changed.amount'), amountOf(summary));
  add(t('changed.subject'), summary.subject);
  summary.fields.forEach(({label, value}) => add(label, value));
  add(t('changed.lineCount'), formatNumber(summary.lineCount));
  return values;
}

interface VersionChangesProps {
  before: VersionSummary;
  after: ApprovalItem;
  tone: Tone;
}

/** The old and the new value of whatever differs between two versions. */
export function VersionChanges({before, after, tone}: VersionChangesProps) {
  const [old, current] = [valuesOf(before), valuesOf(summaryOf(after))];
  const changes = [...new Set([...old.keys(), ...current.keys()])]
    .filter(label => old.get(label) !== current.get(label))
    .map(label =>
      t('changed.value', {
        label,
        before: old.get(label) ?? t('changed.empty'),
        after: current.get(label) ?? t('changed.empty'),
      }),
    );
  const lines = changes.slice(0, MAX_SHOWN);
  if (changes.length > MAX_SHOWN) {
    lines.push(t('changed.more', {total: changes.length - MAX_SHOWN}));
  }
  return (lines.length > 0 ? lines : [t('changed.elsewhere')]).map(line => (
    <Text key={line} variant="small" tone={tone} numberOfLines={6}>
      {line}
    </Text>
  ));
}
