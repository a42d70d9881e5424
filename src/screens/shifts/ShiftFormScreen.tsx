import { useWatch } from 'react-hook-form';
import {
  Card,
  DateField,
  FormScreen,
  Row,
  SelectField,
  TextField,
  useForm,
} from '@/components/kit';
import { FieldPair } from '@/components/kit/FieldPair';
import { useSaveAndLeave } from '@/components/save-and-leave';
import { useShiftProjects } from '@/hooks/corrections';
import { useT } from '@/locales';
import { useFormat } from '@/locales/format';
import { type ShiftForm, shiftForm } from '@domain/attendance';

interface Props {
  title: string;
  name: string;
  /** Such a shift cannot be set running again. */
  hasEnded?: boolean;
  values: Omit<ShiftForm, 'reason'>;
  onSave: (form: ShiftForm) => Promise<unknown>;
}

const endedShiftForm = shiftForm.refine(({ end }) => end !== '', { path: ['end'], error: 'time' });

export function ShiftFormScreen({ title, name, hasEnded, values, onSave }: Props) {
  const t = useT();
  const { zone } = useFormat();
  const projects = useShiftProjects();
  const form = useForm(
    hasEnded ? endedShiftForm : shiftForm,
    { ...values, reason: '' },
    useSaveAndLeave(onSave),
  );
  const endsNextDay = useWatch({ control: form.control, name: 'endsNextDay' });

  return (
    <FormScreen title={title} subtitle={name} form={form}>
      <Card>
        <DateField
          form={form}
          name="day"
          label={t('shifts.edit.day')}
          hint={t(hasEnded ? 'shifts.edit.zone' : 'shifts.edit.zoneAndOpenEnd', { zone })}
        />
        <FieldPair>
          <DateField form={form} name="start" mode="time" label={t('shifts.edit.start')} />
          <DateField form={form} name="end" mode="time" label={t('shifts.edit.end')} />
        </FieldPair>
        <Row
          several
          title={t('shifts.edit.endsNextDay')}
          chosen={endsNextDay}
          onPress={() => {
            form.fields.setValue('endsNextDay', !endsNextDay, { shouldDirty: true });
            form.fields.clearErrors('end');
          }}
        />
        <SelectField
          form={form}
          name="projectId"
          label={t('map.project')}
          choices={[
            { value: '', label: t('clock.noProject') },
            ...projects.map((project) => ({ value: project.id, label: project.name })),
          ]}
        />
        <TextField
          form={form}
          name="reason"
          kind="note"
          label={t('shifts.edit.reason')}
          hint={t('shifts.edit.reasonHelp')}
        />
      </Card>
    </FormScreen>
  );
}
