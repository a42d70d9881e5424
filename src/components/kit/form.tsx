import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactNode, useRef, useState } from 'react';
import {
  type Control,
  type DefaultValues,
  type FieldPath,
  type FieldValues,
  useController,
  useForm as useFields,
} from 'react-hook-form';
import type { z } from 'zod';
import { describeError, describeInvalid, describeRefusal, useT } from '@/locales';
import { Refusal } from '@domain/refusal';
import { Button, type ButtonProps } from './Button';
import { Stack } from './layout';
import { Notice } from './Notice';
import { Text } from './Text';

export interface Form<Input extends FieldValues> {
  control: Control<Input, unknown, unknown>;
  submit: () => Promise<void>;
  busy: boolean;
  error: unknown;
}

/** Checks beside each field, cannot be sent twice, and keeps what was typed when saving fails. */
export function useForm<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, Input>,
  defaultValues: DefaultValues<NoInfer<Input>>,
  save: (values: NoInfer<Output>) => Promise<unknown>,
  /** Refusals that are shown beside a field, by their code. */
  refusedFields: Record<string, FieldPath<NoInfer<Input>>> = {},
) {
  const fields = useFields<Input, unknown, Output>({
    resolver: zodResolver(schema),
    defaultValues,
  });
  const [error, setError] = useState<unknown>();
  const saving = useRef(false);

  function show(failure: unknown) {
    const field = failure instanceof Refusal && refusedFields[failure.code];
    if (!field) return setError(failure);
    fields.setError(field, { type: 'refusal', message: failure.code }, { shouldFocus: true });
  }

  async function submit() {
    if (saving.current) return;
    saving.current = true;
    setError(undefined);
    await fields
      .handleSubmit((values) => save(values))()
      .catch(show);
    saving.current = false;
  }

  const control = fields.control as Form<Input>['control'];
  const { isSubmitting: busy, isDirty: unsaved } = fields.formState;
  return {
    fields,
    control,
    submit,
    error,
    setError,
    busy,
    unsaved,
    isSaving: () => saving.current,
  };
}

export interface FieldProps<Input extends FieldValues> {
  form: Form<Input>;
  name: FieldPath<Input>;
  label: string;
  hint?: string;
}

export function useField<Input extends FieldValues, Name extends FieldPath<Input>>({
  form,
  name,
}: {
  form: Form<Input>;
  name: Name;
}) {
  const t = useT();
  const { field, fieldState } = useController({ control: form.control, name });
  const { ref: focusRef, value, onChange } = field;
  const describe = fieldState.error?.type === 'refusal' ? describeRefusal : describeInvalid;
  const problem = fieldState.error && describe(t, fieldState.error.message ?? '');
  return { focusRef, value, onChange, problem };
}

interface LabelledProps {
  label: string;
  hint?: string;
  problem?: string;
  children: ReactNode;
}

export function Labelled({ label, hint, problem, children }: LabelledProps) {
  return (
    <Stack gap={0.75}>
      <Text kind="label">{label}</Text>
      {children}
      {problem ? (
        <Text kind="hint" color="bad" role="alert">
          {problem}
        </Text>
      ) : (
        hint && <Text kind="hint">{hint}</Text>
      )}
    </Stack>
  );
}

export type Submitting = Omit<Form<FieldValues>, 'control'>;

export function FormError({ form }: { form: Submitting }) {
  const t = useT();
  return form.error !== undefined && <Notice tone="bad" text={describeError(t, form.error)} />;
}

export function SubmitButton({
  form,
  ...button
}: { form: Submitting } & Omit<ButtonProps, 'onPress'>) {
  return (
    <>
      <FormError form={form} />
      <Button {...button} busy={form.busy} onPress={form.submit} />
    </>
  );
}
