import {MAX_EXPENSE_LINES, type ExpenseOptions} from '@companion/contract';
import {formatMoney} from '@companion/core';
import {
  Button,
  ConfirmSheet,
  FOOTER_TEXT_SCALE,
  Notice,
  Row,
  space,
  Text,
} from '@companion/ui';
import {useCallback, useRef, useState} from 'react';
import {
  StyleSheet,
  View,
  type LayoutChangeEvent,
  type ScrollView,
} from 'react-native';
import {FormFrame} from '../../forms/FormFrame';
import type {FormProps} from '../Kind';
import {ClaimHeading} from './ClaimHeading';
import {FoldedLine} from './FoldedLine';
import {t} from './i18n';
import {LineFields} from './LineFields';
import {
  linesLeftOut,
  newLine,
  totalOf,
  type ClaimValues,
  type Line,
} from './values';

// Past this many, lines fold away, so that a long claim is quick to scan, to open and to type in.
const MOST_OPEN_LINES = 4;

const CHECKED_FIELDS = ['date', 'category', 'amount', 'description'];

const FULL_NOTICE = (
  <Notice message={t('mostLines', {max: MAX_EXPENSE_LINES})} />
);

const foldable = (earlier: Line[]) =>
  earlier.length < MOST_OPEN_LINES ? [] : earlier.map(({id}) => id);

function Total({claim}: {claim: ClaimValues}) {
  const count = linesLeftOut(claim);
  return (
    <Row accessible wrap spread style={styles.total}>
      <Text tone="muted" maxFontSizeMultiplier={FOOTER_TEXT_SCALE}>
        {count > 0 ? t('total.partial', {count}) : t('total')}
      </Text>
      <Text
        variant="heading"
        tone="primary"
        maxFontSizeMultiplier={FOOTER_TEXT_SCALE}>
        {formatMoney(totalOf(claim), claim.currency)}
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
  const [indexToRemove, setIndexToRemove] = useState<number>();

  const [folded, setFolded] = useState(() => foldable(lines.slice(0, -1)));
  const fold = useCallback((id: string) => setFolded(ids => [...ids, id]), []);
  // A folded line shows its problem, so the open one must too.
  const unfold = useCallback(
    (id: string, index: number) => {
      setFolded(ids => ids.filter(other => other !== id));
      CHECKED_FIELDS.forEach(name => touch(`lines[${index}].${name}`));
    },
    [touch],
  );

  const page = useRef<ScrollView>(null);
  const lineToShow = useRef<string>(undefined);
  const [firstProblem = ''] = Object.keys(form.problems);
  const faultyId = lines.find((_, index) =>
    firstProblem.startsWith(`lines[${index}].`),
  )?.id;
  const {submit: submitForm} = form;
  const isFaultyFolded = faultyId !== undefined && folded.includes(faultyId);
  const submit = useCallback(() => {
    if (isFaultyFolded) {
      lineToShow.current = faultyId;
      setFolded(ids => ids.filter(other => other !== faultyId));
    }
    submitForm();
  }, [isFaultyFolded, faultyId, submitForm]);
  function showIfAsked(id: string, {nativeEvent}: LayoutChangeEvent) {
    if (lineToShow.current === id) {
      lineToShow.current = undefined;
      page.current?.scrollTo({y: nativeEvent.layout.y - space.m});
    }
  }

  const remove = useCallback(
    (index: number) => {
      const others = <Item,>(items: Item[]) =>
        items.filter((_, position) => position !== index);
      setIndexToRemove(undefined);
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
      isBlank ? remove(index) : setIndexToRemove(index),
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
    <FormFrame
      form={{...form, submit}}
      pageRef={page}
      footerSummary={<Total claim={values} />}>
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
          <View key={line.id} onLayout={event => showIfAsked(line.id, event)}>
            <LineFields
              line={line}
              index={index}
              currency={currency}
              categories={categories}
              touched={form.touched.lines?.[index]}
              onFold={lines.length > MOST_OPEN_LINES ? fold : undefined}
              onRemove={lines.length > 1 ? askToRemove : undefined}
              change={change}
              touch={touch}
              attachFile={attachFile}
            />
          </View>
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
          onClose={() => setIndexToRemove(undefined)}
        />
      )}
    </FormFrame>
  );
}

const styles = StyleSheet.create({total: {paddingHorizontal: space.xs}});
