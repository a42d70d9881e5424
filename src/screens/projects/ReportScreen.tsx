import { AttachmentsField } from '@/components/attachments';
import { Card, DateField, FormScreen, TextField, toast, useForm } from '@/components/kit';
import { useGoBack } from '@/hooks/navigation';
import { useWriteNote } from '@/hooks/notes';
import { useProject } from '@/hooks/projects';
import { useToday } from '@/hooks/time';
import { useT } from '@/locales';
import { reportForm } from '@domain/projects';

export function ReportScreen({ projectId }: { projectId: string }) {
  const t = useT();
  const goBack = useGoBack();
  const today = useToday();
  const project = useProject(projectId).data;
  const write = useWriteNote();
  const form = useForm(
    reportForm(today),
    { reportDate: today, text: '', files: [] },
    async (report) => {
      await write({ ...report, projectId });
      toast(t('projects.report.saved'));
      goBack();
    },
  );

  return (
    <FormScreen form={form} title={t('projects.report.title')} subtitle={project?.card.name}>
      <Card>
        <DateField form={form} name="reportDate" label={t('projects.report.date')} />
        <TextField
          form={form}
          name="text"
          kind="note"
          label={t('projects.report.text')}
          hint={t('projects.report.textHelp')}
        />
        <AttachmentsField
          photosOnly
          form={form}
          name="files"
          label={t('projects.sections.photos')}
        />
      </Card>
    </FormScreen>
  );
}
