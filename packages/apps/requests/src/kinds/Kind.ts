import type {FiledRequest, RequestKind, Submission} from '@companion/contract';
import type {AppThunk, Resource} from '@companion/core';
import type {IconName} from '@companion/ui';
import type {ReactNode} from 'react';
import type * as z from 'zod';
import type {DraftForm} from '../forms/DraftForm';
import type {Problems} from '../forms/rules';
import type {DraftFile} from '../state/draftFiles';

export type PayloadOf<Name extends RequestKind> = Extract<
  FiledRequest,
  {kind: Name}
>['payload'];

/** What a row says of a request: what it is, how much or how long, and one line more. */
export interface Summary {
  title: string;
  figure?: string;
  line?: string;
  /** Something to know about the figure. */
  warning?: string;
}

export interface FormProps<Values, Setup> {
  form: DraftForm<Values>;
  setup: Setup;
}

export interface PayloadSources {
  peek<Value extends object, Arg>(
    resource: Resource<Value, Arg>,
    arg: Arg,
  ): Value | undefined;
  uriOf(file: DraftFile | undefined): string | undefined;
}

/** All that is particular to one kind of request. Drafts, submission and the timeline come with it. */
export interface Kind<
  Name extends RequestKind = RequestKind,
  Values extends object = object,
  Setup extends object = object,
> {
  name: Name;
  icon: IconName;
  label: string;
  hint?: string;

  /** What the form cannot be drawn without. It is fetched ahead, and again when the form opens. */
  setup: Resource<Setup, void>;
  /** Anything more that the form needs offline. */
  prefetch?(): AppThunk<Promise<unknown>>;

  /** What a draft stores. A change to it is a change to the stored format. */
  valuesSchema: z.ZodType<Values>;
  /** Without it, the kind starts from another request and is not under "+". */
  blank?(setup: Setup): Values;
  check(values: Values, setup: Setup): Problems;
  filesOf?(values: Values): (DraftFile | undefined)[];
  Form(props: FormProps<Values, Setup>): ReactNode;

  /** It shows drafts too, so a date or an amount that cannot be read yet is left empty. */
  toPayload(values: Values, sources: PayloadSources): PayloadOf<Name>;
  fromPayload(payload: PayloadOf<Name>): Values;
  summarise(payload: PayloadOf<Name>): Summary;
  /** What a draft's row says differently, such as a figure that is not final. */
  summariseDraft?(
    values: Values,
    sources: Pick<PayloadSources, 'peek'>,
  ): Partial<Summary>;
  Details(props: {payload: PayloadOf<Name>}): ReactNode;
  /** Says so if the ERP filed something other than what was sent. */
  describeAdjustment?(
    sent: Extract<Submission, {kind: Name}>['payload'],
    filed: PayloadOf<Name>,
  ): string | undefined;
}

/** Checks a kind against its own types, then forgets them: it is only ever handed its own values. */
export const defineKind = <
  Name extends RequestKind,
  Values extends object,
  Setup extends object,
>(
  kind: Kind<Name, Values, Setup>,
) => kind as unknown as Kind;
