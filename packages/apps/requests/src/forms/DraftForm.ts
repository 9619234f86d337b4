import type {PickedFile} from '@companion/core';
import type {FormikTouched} from 'formik';
import type {DraftFile} from '../state/draftFiles';
import type {Problems} from './rules';

/** What a kind's form works with. Apart from `errorOf`, its functions never change. */
export interface DraftForm<Values> {
  localId: string;
  title: string;
  values: Values;
  problems: Problems;
  touched: FormikTouched<Values>;
  /** Submit has been tried. */
  isAttempted: boolean;
  /** A field's problem, once the user has left the field or tried to submit. */
  errorOf(field: string): string | undefined;

  /** Changes the values and stores the draft. */
  change(update: Partial<Values> | ((values: Values) => Values)): void;
  touch(field: string): void;
  /** Rewrites which fields show their problems, and forgets that Submit was tried. */
  retouch(
    update: (touched: FormikTouched<Values>) => FormikTouched<Values>,
  ): void;
  keep(picked: PickedFile): Promise<DraftFile>;

  submit(): void;
  saveAndClose(): void;
  close(): void;
  askToDelete(): void;
}
