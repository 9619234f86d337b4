import type {RequestKind} from '@companion/contract';
import {useAppDispatch} from '@companion/core';
import {showToast} from '@companion/ui';
import {getIn, useFormik} from 'formik';
import {useCallback, useMemo, useRef, useState} from 'react';
import {Keyboard} from 'react-native';
import {t} from '../i18n';
import {KINDS} from '../kinds';
import {keepFile} from '../state/draftFiles';
import {isEditable, saveDraft} from '../state/drafts';
import {selectDraft} from '../state/draftsSlice';
import {submitDraft} from '../state/submission';
import type {DraftForm} from './DraftForm';

type Form = DraftForm<object>;

interface Opening extends Pick<Form, 'localId' | 'close' | 'askToDelete'> {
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
}: Opening): Form {
  const dispatch = useAppDispatch();
  const {blank, check, label} = KINDS[kind];
  const [initialValues] = useState(
    () =>
      dispatch((_, getState) => selectDraft(getState(), localId)?.values) ??
      blank(setup),
  );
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
    async onSubmit(values) {
      Keyboard.dismiss();
      const isStored = save(values);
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

  // Two changes can come before one render.
  const latest = useRef(values);
  const change = useCallback<Form['change']>(
    update => {
      if (dispatch(isEditable(localId))) {
        latest.current =
          typeof update === 'function'
            ? update(latest.current)
            : {...latest.current, ...update};
        void setValues(latest.current);
        void save(latest.current);
      }
    },
    [dispatch, localId, save, setValues],
  );

  return {
    localId,
    title: label,
    values,
    problems,
    touched,
    isAttempted: submitCount > 0,
    errorOf: field =>
      submitCount > 0 || getIn(touched, field)
        ? problems[field]?.message
        : undefined,
    change,
    touch: setFieldTouched,
    retouch: useCallback<Form['retouch']>(
      update =>
        setFormikState(state => ({
          ...state,
          submitCount: 0,
          touched: update(state.touched),
        })),
      [setFormikState],
    ),
    keep: useCallback(
      picked => dispatch(keepFile(localId, picked)),
      [dispatch, localId],
    ),
    submit: formik.submitForm,
    saveAndClose: useCallback(async () => {
      if (await save(latest.current)) {
        showToast({message: t('form.saved')});
        close();
      }
    }, [save, close]),
    close,
    askToDelete,
  };
}
