import {useAppSelector, type ResourceView} from '@companion/core';
import {
  Notice,
  Page,
  Row,
  Screen,
  space,
  useLargeText,
  useShortWindow,
} from '@companion/ui';
import {memo, type PropsWithChildren, type ReactNode, type Ref} from 'react';
import {StyleSheet, View, type ScrollView} from 'react-native';
import {t} from '../i18n';
import {selectDraft} from '../state/draftsSlice';
import type {DraftForm} from './DraftForm';
import {FooterNote} from './FooterNote';
import {FormHeader, SaveButton, SubmitButton} from './FormControls';
import {RejectionNotice} from './RejectionNotice';
import type {Problems} from './rules';
import {SetupNotice} from './SetupNotice';

interface FormFrameProps<Values> {
  form: DraftForm<Values>;
  /** Stays in view above the buttons. It says why, if the form is blocked. */
  footerSummary?: ReactNode;
  isBlocked?: boolean;
  /** What it shows besides its kind's `setup`. They share one "Last updated". */
  views?: ResourceView<unknown>[];
  pageRef?: Ref<ScrollView>;
  /** The fields stay as they were last drawn, while the footer goes on. */
  isPageFrozen?: boolean;
}

const Freeze = memo(
  ({children}: PropsWithChildren<{freeze?: boolean}>) => children,
  (_, {freeze = false}) => freeze,
);

/** The field may be far out of sight, so the footer names it. */
function sentenceOf(problems: Problems) {
  const [problem, ...others] = Object.values(problems);
  const first = problem && t('form.firstProblem', problem);
  return first && others.length > 0
    ? t('form.moreProblems', {first, count: others.length})
    : first;
}

/** What every form has around its fields. */
export function FormFrame<Values>({
  form,
  footerSummary,
  isBlocked,
  views,
  pageRef,
  isPageFrozen,
  children,
}: PropsWithChildren<FormFrameProps<Values>>) {
  const {localId} = form;
  const submitError = useAppSelector(
    state => selectDraft(state, localId)?.submitError,
  );
  const isUnstored = useAppSelector(state => state.drafts.unstored[localId]);
  const isLargeText = useLargeText();
  const rejection = useAppSelector(
    state => selectDraft(state, localId)?.rejection,
  );
  const isShort = useShortWindow();
  // It stays in sight, unless it would take most of the screen.
  const pinsRejection = !isLargeText && !isShort;

  const problem = form.isAttempted && !isBlocked && sentenceOf(form.problems);
  const saveButton = (
    <SaveButton grow={!isLargeText} saveAndClose={form.saveAndClose} />
  );
  return (
    <Screen
      footer={
        <>
          {footerSummary}
          {problem ? <FooterNote tone="danger" text={problem} /> : null}
          {isUnstored && (
            <FooterNote tone="danger" text={t('draft.unstored')} />
          )}
          {form.isAttaching && (
            <FooterNote tone="neutral" text={t('file.attaching')} />
          )}
          <Row>
            {!isLargeText && saveButton}
            <SubmitButton
              isBlocked={isBlocked || form.isAttaching}
              submit={form.submit}
            />
          </Row>
        </>
      }>
      <FormHeader
        localId={localId}
        title={form.title}
        close={form.close}
        askToDelete={form.askToDelete}
      />
      {rejection && pinsRejection && (
        <View style={styles.pinned}>
          <RejectionNotice isPinned rejection={rejection} />
        </View>
      )}
      <Freeze freeze={isPageFrozen}>
        <Page ref={pageRef}>
          {rejection && !pinsRejection && (
            <RejectionNotice rejection={rejection} />
          )}
          {submitError ? (
            <Notice
              announced
              tone="danger"
              message={t('submit.failed', {reason: submitError})}
            />
          ) : null}
          <SetupNotice also={views} />
          {children}
          {isLargeText && saveButton}
        </Page>
      </Freeze>
    </Screen>
  );
}

const styles = StyleSheet.create({
  pinned: {
    paddingHorizontal: space.m,
    paddingTop: space.m,
    paddingBottom: space.xs,
  },
});
