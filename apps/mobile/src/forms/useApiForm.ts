import {
  type AnyFormApi,
  evaluate as isDeepEqual,
  type FormAsyncValidateOrFn,
  type FormValidateOrFn,
  type ReactFormExtendedApi,
  useForm,
} from '@tanstack/react-form';
import { useState } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';
import { type GenericSchema, safeParse } from 'valibot';
import { createStore, type StoreApi } from 'zustand';

import { checkOnline } from '@/api/connectivity';
import { describeError, getProblem } from '@/api/errors';
import type { FieldError } from '@/api/generated';
import { invalidateAfterWrite } from '@/api/queryClient';
import { i18n } from '@/i18n';

import { openDraft } from './drafts';
import { type IdempotencyHeaders, openIdempotencyKey } from './idempotency';
import { normalizeInput } from './normalization';
import { convertIssue, describeFieldError } from './validation';

type Sync<Values> = FormValidateOrFn<Values> | undefined;
type Async<Values> = FormAsyncValidateOrFn<Values> | undefined;
// prettier-ignore
export type Form<V> = ReactFormExtendedApi<
  V, Sync<V>, Sync<V>, Async<V>, Sync<V>, Async<V>, Sync<V>, Async<V>, Sync<V>, Async<V>, Async<V>, unknown
>;

interface ApiFormOptions<Values, Input, Result> {
  /** Keeps unsent values on the device under this name, such as `question/new`. Never for passwords. */
  draftName?: string;
  /** JSON values. They are read once, when the form mounts. */
  defaultValues: Values;
  /** Fields whose default can differ next time, such as a date. Any draft stores them, changed or not. */
  volatileDefaults?: (keyof NoInfer<Values>)[];
  /** The generated schema of the request body. */
  schema: GenericSchema<unknown, Input>;
  /** Converts the values to the request body, where the two differ. */
  buildInput?(values: Values): unknown;
  /** Finds what the schema cannot express. Its errors take precedence over the schema's. */
  findErrors?(values: Values): FieldError[];
  sendRequest(input: Input, headers: IdempotencyHeaders): Promise<Result>;
  onSuccess?(result: Result): void | Promise<void>;
  /** Set when `onSuccess` writes the cache itself, instead of every query being refetched. */
  updatesCache?: boolean;
}

type DraftState = 'none' | 'restored' | 'saved';

/** The part of a form that `FormLayout` shows. */
export interface FormStatus {
  submit(): void;
  isSubmitting: boolean;
  errorMessage: string | undefined;
  /** How many submissions validation or the server has rejected. */
  failureCount: number;
  /** A store, so that the keystroke that starts a draft does not render every field. */
  draftStore: StoreApi<DraftState>;
  discardDraft(): void;
}

export interface ApiForm<Values> {
  form: Form<Values>;
  status: FormStatus;
}

/** A form names an array item `steps[0]`, and an error names it `steps.0`. */
function findFieldError(errors: FieldError[], fieldName: string): FieldError | undefined {
  const path = fieldName.replace(/\[(\d+)\]/g, '.$1');
  return errors.find(({ field }) => field === path);
}

/** Shows each field's first error under it, and returns the message for the whole form. */
function showFieldErrors(form: AnyFormApi, errors: FieldError[]): string | undefined {
  const fieldNames = Object.keys(form.state.fieldMeta).filter(
    (name) => form.getFieldInfo(name).instance,
  );
  for (const name of fieldNames) {
    const error = findFieldError(errors, name);
    form.setFieldMeta(name, (meta) => ({
      ...meta,
      errorMap: { onSubmit: error && describeFieldError(error) },
    }));
  }
  if (fieldNames.some((name) => findFieldError(errors, name))) {
    return i18n.t('errors.invalid_input');
  }
  return errors[0] && describeFieldError(errors[0]);
}

/** A draft holds only the changed fields, so that it cannot undo an edit made on another device. */
function pickChangedValues<Values extends object>(
  values: Values,
  defaultValues: Values,
): Partial<Values> {
  const entries = Object.entries(values).filter(
    ([name, value]) => !isDeepEqual(value, defaultValues[name as keyof Values]),
  );
  return Object.fromEntries(entries) as Partial<Values>;
}

/** A form that validates against the contract, keeps a draft, and shows the server's errors. */
export function useApiForm<Values extends object, Input, Result>(
  options: ApiFormOptions<Values, Input, Result>,
): ApiForm<Values> {
  const [defaultValues] = useState(options.defaultValues);
  const [draft] = useState(() =>
    options.draftName ? openDraft<Values>(options.draftName) : undefined,
  );
  const [idempotencyKey] = useState(() => openIdempotencyKey(options.draftName));
  const [initialValues, setInitialValues] = useState<Values>(() => ({
    ...defaultValues,
    ...draft?.read(),
  }));
  const [draftStore] = useState(() =>
    createStore<DraftState>(() => (draft?.read() ? 'restored' : 'none')),
  );
  const [errorMessage, setErrorMessage] = useState<string>();
  const [failureCount, setFailureCount] = useState(0);
  const [isSubmitting, setIsSubmitting] = useState(false);

  const form: Form<Values> = useForm({
    defaultValues: initialValues,
    listeners: { onChange: ({ formApi }) => void saveDraft(formApi.state.values) },
  });

  async function saveDraft(values: Values): Promise<void> {
    if (!draft) return;
    const changedValues = pickChangedValues(values, defaultValues);
    if (Object.keys(changedValues).length === 0) {
      await draft.remove();
      draftStore.setState('none');
    } else {
      const volatileEntries = options.volatileDefaults?.map(
        (name) => [name, values[name]] as const,
      );
      await draft.write({ ...Object.fromEntries(volatileEntries ?? []), ...changedValues });
      draftStore.setState((state) => (state === 'none' ? 'saved' : state));
    }
  }

  function discardDraft(): void {
    void draft?.remove();
    idempotencyKey.reset();
    draftStore.setState('none');
    setErrorMessage(undefined);
    setInitialValues(defaultValues);
    form.reset(defaultValues);
  }

  async function sendInput(input: Input): Promise<void> {
    const result = await options.sendRequest(input, await idempotencyKey.buildHeaders(input));
    void draft?.remove();
    idempotencyKey.reset();
    if (!options.updatesCache) {
      invalidateAfterWrite();
    }
    await options.onSuccess?.(result);
  }

  function reportFailure(message: string | undefined): void {
    setErrorMessage(message);
    setFailureCount((count) => count + 1);
    // iOS has no live regions.
    if (message && Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(message);
  }

  function submit(): void {
    if (isSubmitting || !checkOnline()) return;
    const { values } = form.state;
    const parsed = safeParse(
      options.schema,
      normalizeInput(options.buildInput?.(values) ?? values),
    );
    const errors = [
      ...(options.findErrors?.(values) ?? []),
      ...(parsed.issues ?? []).map(convertIssue),
    ];
    const validationMessage = showFieldErrors(form, errors);
    if (!parsed.success || errors.length > 0) {
      reportFailure(validationMessage);
      return;
    }
    setErrorMessage(undefined);
    setIsSubmitting(true);
    sendInput(parsed.output)
      .catch((error: unknown) =>
        reportFailure(
          showFieldErrors(form, getProblem(error)?.fieldErrors ?? []) ?? describeError(error),
        ),
      )
      .finally(() => setIsSubmitting(false));
  }

  return {
    form,
    status: { submit, isSubmitting, errorMessage, failureCount, draftStore, discardDraft },
  };
}
