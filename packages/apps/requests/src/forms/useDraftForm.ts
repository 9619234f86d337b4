import type {RequestKind} from '@companion/contract';
import {useAppDispatch, useAppSelector} from '@companion/core';
import {showToast} from '@companion/ui';
import {getIn, setIn, useFormik} from 'formik';
import {useCallback, useMemo, useState} from 'react';
import {Keyboard} from 'react-native';
import {t} from '../i18n';
import {KINDS} from '../kinds';
import {storeFile} from '../state/draftFiles';
import {saveDraft} from '../state/drafts';
import {selectDraft} from '../state/draftsSlice';
import {submitWithToast} from '../state/toasts';
import type {DraftForm} from './DraftForm';

type Form = DraftForm<object>;

interface DraftFormOptions extends Pick<
  Form,
  'localId' | 'close' | 'askToDelete'
> {
  kind: RequestKind;
  setup: object;
  /** In place of the kind's blank form. */
  initialValues?: object;
}

const NO_VALUES = {};

/**
 * The draft owns the values, since they outlive the form: a file can arrive after it has closed.
 * Formik knows which fields were visited, and lets only a valid form be submitted.
 */
export function useDraftForm({
  kind,
  localId,
  setup,
  initialValues,
  close,
  askToDelete,
}: DraftFormOptions): Form {
  const dispatch = useAppDispatch();
  const {blank, check, label} = KINDS[kind];
  const stored = useAppSelector(state => selectDraft(state, localId)?.values);
  const [untouched] = useState(
    () => initialValues ?? stored ?? blank?.(setup) ?? NO_VALUES,
  );
  const values = stored ?? untouched;
  const problems = useMemo(() => check(values, setup), [check, values, setup]);
  const [filesAwaited, setFilesAwaited] = useState(0);

  // Two changes can come before one render.
  const latest = useCallback(
    () => dispatch((_, getState) => selectDraft(getState(), localId)?.values),
    [dispatch, localId],
  );
  const save = useCallback(
    (update = (current: object) => current) =>
      dispatch(
        saveDraft({localId, kind, values: update(latest() ?? untouched)}),
      ),
    [dispatch, localId, kind, latest, untouched],
  );

  const {touched, submitCount, submitForm, setFieldTouched, setFormikState} =
    useFormik<object>({
      initialValues: NO_VALUES,
      // Formik validates a frame late, so what is shown comes from `problems`.
      validateOnChange: false,
      validateOnBlur: false,
      validate() {
        const found = check(latest() ?? untouched, setup);
        setFormikState(state => ({
          ...state,
          touched: Object.keys(found).reduce(
            (fields, field) => setIn(fields, field, true),
            {},
          ),
        }));
        return found;
      },
      async onSubmit() {
        Keyboard.dismiss();
        const isStored = save();
        const outcome = await dispatch(submitWithToast(localId));
        if (outcome === 'offline' && (await isStored)) {
          showToast({
            message: t('submit.offline'),
            tone: 'neutral',
            icon: 'offline',
          });
          close();
        }
      },
    });

  return {
    localId,
    title: label,
    values,
    problems,
    touched,
    isAttempted: submitCount > 0,
    isAttaching: filesAwaited > 0,
    errorOf: field =>
      submitCount > 0 || getIn(touched, field)
        ? problems[field]?.message
        : undefined,
    change: useCallback<Form['change']>(
      update => {
        void save(current =>
          typeof update === 'function'
            ? update(current)
            : {...current, ...update},
        );
      },
      [save],
    ),
    touch: setFieldTouched,
    resetTouched: useCallback<Form['resetTouched']>(
      update =>
        setFormikState(state => ({
          ...state,
          submitCount: 0,
          touched: update(state.touched),
        })),
      [setFormikState],
    ),
    attachFile: useCallback<Form['attachFile']>(
      async picking => {
        setFilesAwaited(count => count + 1);
        try {
          const picked = await picking;
          return picked && (await dispatch(storeFile(localId, picked)));
        } finally {
          setFilesAwaited(count => count - 1);
        }
      },
      [dispatch, localId],
    ),
    submit: submitForm,
    saveAndClose: useCallback(async () => {
      if (!latest() && !initialValues) {
        showToast({
          message: t('form.untouched'),
          tone: 'neutral',
          icon: 'info',
        });
        close();
      } else if (await save()) {
        showToast({message: t('form.saved')});
        close();
      }
    }, [save, latest, initialValues, close]),
    close,
    askToDelete,
  };
}
