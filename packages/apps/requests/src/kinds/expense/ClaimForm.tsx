import {
  formatAmount,
  MAX_EXPENSE_LINES,
  type ExpenseOptions,
} from '@companion/contract';
import {
  Button,
  ConfirmSheet,
  FOOTER_TEXT_SCALE,
  Notice,
  Row,
  space,
  Text,
} from '@companion/ui';
import {useCallback, useState} from 'react';
import {StyleSheet} from 'react-native';
import {FormFrame} from '../../forms/FormFrame';
import type {FormProps} from '../Kind';
import {ClaimHeading} from './ClaimHeading';
import {FoldedLine} from './FoldedLine';
import {t} from './i18n';
import {LineFields} from './LineFields';
import {
  amountOf,
  newLine,
  totalOf,
  type ClaimValues,
  type Line,
} from './values';

// Past this many, lines fold away, so that a long claim is quick to scan, to open and to type in.
const MOST_OPEN_LINES = 4;

const FULL_NOTICE = (
  <Notice message={t('mostLines', {max: MAX_EXPENSE_LINES})} />
);

const foldable = (earlier: Line[]) =>
  earlier.length < MOST_OPEN_LINES ? [] : earlier.map(({id}) => id);

function Total({claim}: {claim: ClaimValues}) {
  const count = claim.lines.filter(
    line => line.amount.trim() && !amountOf(line, claim.currency),
  ).length;
  return (
    <Row accessible wrap spread style={styles.total}>
      <Text tone="muted" maxFontSizeMultiplier={FOOTER_TEXT_SCALE}>
        {count > 0 ? t('total.partial', {count}) : t('total')}
      </Text>
      <Text
        variant="heading"
        tone="primary"
        maxFontSizeMultiplier={FOOTER_TEXT_SCALE}>
        {formatAmount(totalOf(claim), claim.currency)}
      </Text>
    </Row>
  );
}

export function ClaimForm({
  form,
  setup: {currencies, categories},
}: FormProps<ClaimValues, ExpenseOptions>) {
  const {values, change, touch, resetTouched, attachFile, errorOf} = form;
  const {lines, currency} = values;
  const [indexToRemove, setDoomed] = useState<number>();

  const [folded, setFolded] = useState(() => foldable(lines.slice(0, -1)));
  const unfold = useCallback(
    (id: string) => setFolded(ids => ids.filter(other => other !== id)),
    [],
  );

  const remove = useCallback(
    (index: number) => {
      const others = <Item,>(items: Item[]) =>
        items.filter((_, position) => position !== index);
      setDoomed(undefined);
      // Lines that were never touched leave holes, which `filter` would close up.
      resetTouched(touched => ({
        ...touched,
        lines: others(Array.from(touched.lines ?? [])),
      }));
      change(claim =>
        claim.lines.length > 1 ? {...claim, lines: others(claim.lines)} : claim,
      );
    },
    [change, resetTouched],
  );
  const askToRemove = useCallback(
    (index: number, isBlank: boolean) =>
      isBlank ? remove(index) : setDoomed(index),
    [remove],
  );
  function addLine() {
    setFolded(foldable(lines));
    change(claim => ({
      ...claim,
      lines: [...claim.lines, newLine(claim.lines.at(-1)?.date)].slice(
        0,
        MAX_EXPENSE_LINES,
      ),
    }));
  }

  return (
    <FormFrame form={form} footerSummary={<Total claim={values} />}>
      <ClaimHeading
        title={values.title}
        titleError={errorOf('title')}
        currency={currency}
        currencyError={errorOf('currency')}
        currencies={currencies}
        change={change}
        touch={touch}
      />
      {lines.map((line, index) =>
        folded.includes(line.id) ? (
          <FoldedLine
            key={line.id}
            line={line}
            index={index}
            currency={currency}
            categories={categories}
            onOpen={unfold}
          />
        ) : (
          <LineFields
            key={line.id}
            line={line}
            index={index}
            currency={currency}
            categories={categories}
            touched={form.touched.lines?.[index]}
            onRemove={lines.length > 1 ? askToRemove : undefined}
            change={change}
            touch={touch}
            attachFile={attachFile}
          />
        ),
      )}
      {lines.length < MAX_EXPENSE_LINES ? (
        <Button icon="plus" label={t('addLine')} onPress={addLine} />
      ) : (
        FULL_NOTICE
      )}
      {indexToRemove !== undefined && (
        <ConfirmSheet
          title={t('remove.title', {number: indexToRemove + 1})}
          message={t('remove.message')}
          confirmLabel={t('remove.confirm')}
          onConfirm={() => remove(indexToRemove)}
          onClose={() => setDoomed(undefined)}
        />
      )}
    </FormFrame>
  );
}

const styles = StyleSheet.create({total: {paddingHorizontal: space.xs}});
