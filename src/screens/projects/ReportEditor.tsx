import { DateField, Sheet, SubmitButton, TextField, useForm } from '@/components/kit';
import { type Queued, useOutboxActions } from '@/hooks/outbox';
import { useToday } from '@/hooks/time';
import { useT } from '@/locales';
import { reportForm } from '@domain/projects';

/** Mends a report that the server refused. Its photos wait for it as they are. */
export function ReportEditor({ item, onClose }: { item: Queued<'report'>; onClose: () => void }) {
  const t = useT();
  const { retry } = useOutboxActions();
  const form = useForm(reportForm(useToday()).omit({ files: true }), item.payload, (changes) =>
    retry(item, changes).then(onClose),
  );
  return (
    <Sheet title={t('projects.report.title')} onClose={onClose}>
      <DateField form={form} name="reportDate" label={t('projects.report.date')} />
      <TextField form={form} name="text" kind="note" label={t('projects.report.text')} />
      <SubmitButton form={form} label={t('outbox.saveAndSend')} />
    </Sheet>
  );
}
