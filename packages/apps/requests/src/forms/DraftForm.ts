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
  /** A file is on its way into the form, which would be submitted without it. */
  isAttaching: boolean;
  /** A field's problem, once the user has left the field or tried to submit. */
  errorOf(field: string): string | undefined;

  /** Changes the values and stores the draft. */
  change(update: Partial<Values> | ((values: Values) => Values)): void;
  touch(field: string): void;
  /** Rewrites which fields show their problems, and forgets that Submit was tried. */
  resetTouched(
    update: (touched: FormikTouched<Values>) => FormikTouched<Values>,
  ): void;
  /** Stores a file with the draft, once it is picked. */
  attachFile(
    picking: Promise<PickedFile | undefined>,
  ): Promise<DraftFile | undefined>;

  submit(): void;
  saveAndClose(): void;
  close(): void;
  askToDelete(): void;
}
