import type {RequestKind} from '@companion/contract';
import {useAppDispatch, useAppSelector} from '@companion/core';
import {showToast} from '@companion/ui';
import {getIn, useFormik} from 'formik';
import {useCallback, useEffect, useMemo, useState} from 'react';
import {Keyboard} from 'react-native';
import {t} from '../i18n';
import {KINDS} from '../kinds';
import {storeFile} from '../state/draftFiles';
import {isEditable, saveDraft} from '../state/drafts';
import {selectDraft} from '../state/draftsSlice';
import {submitDraft} from '../state/submission';
import type {DraftForm} from './DraftForm';

type Form = DraftForm<object>;

interface DraftFormOptions extends Pick<
  Form,
  'localId' | 'close' | 'askToDelete'
> {
  kind: RequestKind;
  setup: object;
}

/** A form whose every change is stored as a draft. */
export function useDraftForm({
  kind,
  localId,
  setup,
  close,
  askToDelete,
}: DraftFormOptions): Form {
  const dispatch = useAppDispatch();
  const {blank, check, label} = KINDS[kind];
  const stored = useAppSelector(state => selectDraft(state, localId)?.values);
  const [initialValues] = useState(() => stored ?? blank?.(setup) ?? {});
  // Two changes can come before one render, and a file can arrive after its form has closed.
  const latest = useCallback(
    () =>
      dispatch((_, getState) => selectDraft(getState(), localId)?.values) ??
      initialValues,
    [dispatch, localId, initialValues],
  );
  const [filesAwaited, setFilesAwaited] = useState(0);
  const save = useCallback(
    (values: object) => dispatch(saveDraft({localId, kind, values})),
    [dispatch, localId, kind],
  );

  const formik = useFormik<object>({
    initialValues,
    // Formik validates a frame late, so what is shown comes from `problems` below.
    validateOnChange: false,
    validateOnBlur: false,
    validate: values => check(values, setup),
    async onSubmit() {
      Keyboard.dismiss();
      const isStored = save(latest());
      const outcome = await dispatch(submitDraft(localId));
      if (outcome === 'submitted') {
        showToast({message: t('submit.done')});
      } else if (outcome === 'offline' && (await isStored)) {
        showToast({
          message: t('submit.offline'),
          tone: 'neutral',
          icon: 'offline',
        });
        close();
      }
    },
  });
  const {
    values,
    touched,
    submitCount,
    setValues,
    setFieldTouched,
    setFormikState,
  } = formik;
  const problems = useMemo(() => check(values, setup), [check, values, setup]);

  useEffect(() => {
    if (stored && stored !== values) {
      void setValues(latest());
    }
  }, [stored, values, latest, setValues]);

  const change = useCallback<Form['change']>(
    update => {
      if (dispatch(isEditable(localId))) {
        const next =
          typeof update === 'function'
            ? update(latest())
            : {...latest(), ...update};
        void setValues(next);
        void save(next);
      }
    },
    [dispatch, localId, latest, save, setValues],
  );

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
    change,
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
    submit: formik.submitForm,
    saveAndClose: useCallback(async () => {
      if (await save(latest())) {
        showToast({message: t('form.saved')});
        close();
      }
    }, [save, latest, close]),
    close,
    askToDelete,
  };
}
