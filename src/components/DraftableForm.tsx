import { type ComponentProps, useRef } from 'react';
import type { DefaultValues, FieldValues } from 'react-hook-form';
import type { z } from 'zod';
import { Button, FormScreen, useForm, useIsDesk } from '@/components/kit';
import { useT } from '@/locales';

/** A form that is either sent on its way, or kept as a draft. */
export function useDraftableForm<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, Input>,
  defaultValues: DefaultValues<NoInfer<Input>>,
  save: (values: NoInfer<Output>, isDraft: boolean) => Promise<unknown>,
) {
  const isDraft = useRef(false);
  const form = useForm(schema, defaultValues, (values) => save(values, isDraft.current));

  async function saveDraft() {
    if (form.isSaving()) return;
    isDraft.current = true;
    await form.submit();
    isDraft.current = false;
  }
  return { ...form, saveDraft };
}

type Props = ComponentProps<typeof FormScreen> & { onDraft?: () => Promise<void> };

/** On a phone only the main action is pinned, which leaves room above the keyboard. */
export function DraftableFormScreen({ onDraft, children, ...screen }: Props) {
  const t = useT();
  const isDesk = useIsDesk();
  const draftButton = onDraft && (
    <Button compact look="outline" label={t('approvals.saveDraft')} onPress={onDraft} />
  );
  return (
    <FormScreen width="columns" {...screen} actions={isDesk && draftButton}>
      {children}
      {!isDesk && draftButton}
    </FormScreen>
  );
}
