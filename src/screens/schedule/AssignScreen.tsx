import { useRef, useState } from 'react';
import { useWatch } from 'react-hook-form';
import {
  Card,
  DateField,
  Empty,
  FormScreen,
  Screen,
  SelectField,
  Text,
  toast,
  useForm,
} from '@/components/kit';
import { FieldPair } from '@/components/kit/FieldPair';
import { useGoBack, useOpen } from '@/hooks/navigation';
import { type Clash, useAssign } from '@/hooks/schedule';
import { useT } from '@/locales';
import { useFormat } from '@/locales/format';
import { WeekdaysField } from '@/screens/account/WeekdaysField';
import { type ClashChoice, planForm } from '@domain/schedule';
import type { Day } from '@domain/time';
import { ClashSheet } from './ClashSheet';
import { type Planning, WithWeek } from './WithWeek';

function AssignForm({
  period,
  people,
  projects,
  workingDays,
  memberId,
}: Planning & { memberId?: string }) {
  const t = useT();
  const goBack = useGoBack();
  const { zone } = useFormat();
  const assign = useAssign();
  const [clashes, setClashes] = useState<Clash[]>([]);
  const onClash = useRef<ClashChoice>(undefined);
  const [first, second] = projects;

  const form = useForm(
    planForm,
    {
      ...period,
      memberIds: memberId ? [memberId] : [],
      projectId: first && !second ? first.id : '',
      weekdays: workingDays,
      start: '08:00',
      end: '17:00',
    },
    async (plan) => {
      const found = (await assign({ ...plan, onClash: onClash.current })).clashes;
      if (found.length > 0) return setClashes(found);
      toast(t('schedule.saved'));
      goBack();
    },
  );
  const [start, end] = useWatch({ control: form.control, name: ['start', 'end'] });

  async function saveWith(choice: ClashChoice) {
    setClashes([]);
    onClash.current = choice;
    await form.submit();
    onClash.current = undefined;
  }

  return (
    <FormScreen title={t('schedule.assign')} form={form}>
      <Card>
        <SelectField
          form={form}
          name="projectId"
          label={t('map.project')}
          choices={projects.map(({ id, name }) => ({ value: id, label: name }))}
        />
        <SelectField form={form} name="memberIds" label={t('schedule.people')} choices={people} />
      </Card>
      <Card>
        <DateField form={form} name="from" label={t('schedule.from')} />
        <DateField form={form} name="to" label={t('schedule.to')} />
        <WeekdaysField form={form} name="weekdays" label={t('schedule.weekdays')} />
        <FieldPair>
          <DateField form={form} name="start" mode="time" label={t('schedule.start')} />
          <DateField form={form} name="end" mode="time" label={t('schedule.end')} />
        </FieldPair>
        <Text kind="hint">
          {t(end !== '' && end < start ? 'schedule.nightHelp' : 'shifts.edit.zone', { zone })}
        </Text>
      </Card>
      {clashes.length > 0 && (
        <ClashSheet clashes={clashes} onChoose={saveWith} onClose={() => setClashes([])} />
      )}
    </FormScreen>
  );
}

export function AssignScreen({ week, memberId }: { week?: Day; memberId?: string }) {
  const t = useT();
  const open = useOpen();
  return (
    <WithWeek title={t('schedule.assign')} week={week}>
      {(planning) => {
        const projects = planning.projects.filter(({ isOpen }) => isOpen);
        return projects.length > 0 ? (
          <AssignForm {...planning} projects={projects} memberId={memberId} />
        ) : (
          <Screen width="form" title={t('schedule.assign')}>
            <Empty
              icon="business-outline"
              title={t('schedule.noProjects')}
              text={t('schedule.noProjectsHelp')}
              action={{ label: t('schedule.toProjects'), onPress: () => open('projects') }}
            />
          </Screen>
        );
      }}
    </WithWeek>
  );
}
