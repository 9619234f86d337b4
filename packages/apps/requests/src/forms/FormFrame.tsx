import {useAppSelector} from '@companion/core';
import {Notice, Page, Row, Screen, useLargeText} from '@companion/ui';
import {useEffect, useRef, type PropsWithChildren, type ReactNode} from 'react';
import type {ScrollView} from 'react-native';
import {UploadProgress} from '../components/UploadProgress';
import {t} from '../i18n';
import {selectDraft} from '../state/draftsSlice';
import type {DraftForm} from './DraftForm';
import {FooterNote} from './FooterNote';
import {FormHeader, SaveButton, SubmitButton} from './FormControls';
import type {Problems} from './rules';

interface FormFrameProps<Values> {
  form: DraftForm<Values>;
  /** Stays in view above the buttons. It says why, if the form is blocked. */
  footerSummary?: ReactNode;
  isBlocked?: boolean;
}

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
  children,
}: PropsWithChildren<FormFrameProps<Values>>) {
  const {localId} = form;
  const setback = useAppSelector(state => selectDraft(state, localId)?.setback);
  const isUnstored = useAppSelector(state => state.drafts.unstored[localId]);
  const isLargeText = useLargeText();
  const page = useRef<ScrollView>(null);
  useEffect(() => {
    if (setback) {
      page.current?.scrollTo({y: 0, animated: false});
    }
  }, [setback]);

  const problem = form.isAttempted && !isBlocked && sentenceOf(form.problems);
  const saveButton = (
    <SaveButton
      localId={localId}
      grow={!isLargeText}
      saveAndClose={form.saveAndClose}
    />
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
          <UploadProgress localId={localId} />
          <Row>
            {!isLargeText && saveButton}
            <SubmitButton
              localId={localId}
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
      <Page ref={page}>
        {setback ? (
          <Notice
            announced
            tone="danger"
            message={t('submit.failed', {reason: setback})}
          />
        ) : null}
        {children}
        {isLargeText && saveButton}
      </Page>
    </Screen>
  );
}
