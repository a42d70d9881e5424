import { z } from 'zod';
import { PickerField, Sheet, SubmitButton, useForm } from '@/components/kit';
import { useMyDay } from '@/hooks/clock';
import { type Queued, useOutboxActions } from '@/hooks/outbox';
import { useT } from '@/locales';

const editForm = z.object({ projectId: z.string() });

/** Only the project can be changed. The time and place of a clock-in stand as recorded. */
export function ClockInEditor({ item, onClose }: { item: Queued<'clockIn'>; onClose: () => void }) {
  const t = useT();
  const { retry } = useOutboxActions();
  const projects = useMyDay().data?.projects ?? [];
  const current = projects.find(({ id }) => id === item.payload.project?.id);
  const form = useForm(editForm, { projectId: current?.id ?? '' }, ({ projectId }) =>
    retry(item, { project: projects.find(({ id }) => id === projectId) ?? null }).then(onClose),
  );

  return (
    <Sheet title={t('outbox.kinds.clockIn')} onClose={onClose}>
      <PickerField
        form={form}
        name="projectId"
        label={t('map.project')}
        hint={t('outbox.timeStands')}
        choices={[
          { value: '', label: t('clock.noProject') },
          ...projects.map(({ id, name }) => ({ value: id, label: name })),
        ]}
      />
      <SubmitButton form={form} label={t('outbox.saveAndSend')} />
    </Sheet>
  );
}
