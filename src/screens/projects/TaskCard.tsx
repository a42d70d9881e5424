import { useState } from 'react';
import {
  Button,
  Card,
  ChoiceSheet,
  ConfirmSheet,
  Divider,
  Fact,
  Fill,
  IconButton,
  Inline,
  Text,
  toast,
} from '@/components/kit';
import { useMay } from '@/context/MemberProvider';
import { useGoBack, useOpen } from '@/hooks/navigation';
import { type KnownTask, useDeleteTask, useSetTaskStatus } from '@/hooks/tasks';
import { describeError, useT } from '@/locales';
import { useFormat } from '@/locales/format';
import { taskStatus } from '@domain/projects';
import { OverdueBadge, TaskBadge, useDue } from './TaskRow';

export function TaskCard({ task, maySetStatus }: KnownTask) {
  const t = useT();
  const format = useFormat();
  const open = useOpen();
  const goBack = useGoBack();
  const manages = useMay('projectsManage');
  const due = useDue(task);
  const setStatus = useSetTaskStatus(task);
  const remove = useDeleteTask();
  const [sheet, setSheet] = useState<'status' | 'delete'>();
  const close = () => setSheet(undefined);

  return (
    <Card feature gap={1.5}>
      <Inline gap={1}>
        <TaskBadge status={task.status} />
        {due?.isOverdue && <OverdueBadge />}
      </Inline>
      <Text kind="heading" role="heading" aria-level={2}>
        {task.title}
      </Text>
      <Divider />
      <Fact
        label={t('projects.task.assignee')}
        value={task.assignee?.name ?? t('projects.task.nobody')}
      />
      <Fact
        label={t('projects.task.dueDate')}
        value={task.dueDate ? format.fullDay(task.dueDate) : t('projects.notSet')}
      />
      <Fact label={t('projects.task.weight')} value={String(task.weight)} />
      {maySetStatus && (
        <Inline gap={1}>
          <Fill>
            <Button
              compact
              look="outline"
              label={t('projects.task.changeStatus')}
              onPress={() => setSheet('status')}
            />
          </Fill>
          {manages && (
            <>
              <IconButton
                icon="create-outline"
                label={t('projects.task.edit')}
                onPress={() => open('editTask', { taskId: task.id })}
              />
              <IconButton
                icon="trash-outline"
                label={t('projects.task.delete')}
                onPress={() => setSheet('delete')}
              />
            </>
          )}
        </Inline>
      )}

      {sheet === 'status' && (
        <ChoiceSheet
          label={t('projects.status')}
          choices={taskStatus.options.map((value) => ({
            value,
            label: t(`projects.task.statuses.${value}`),
          }))}
          value={task.status}
          onChange={(status) =>
            setStatus(status).catch((error) => toast(describeError(t, error), 'error'))
          }
          onClose={close}
        />
      )}
      {sheet === 'delete' && (
        <ConfirmSheet
          title={`${t('projects.task.delete')}?`}
          text={t('attachments.deleteHelp')}
          action={{
            label: t('attachments.confirmDelete'),
            onPress: () => remove(task.id).then(goBack),
          }}
          onClose={close}
        />
      )}
    </Card>
  );
}
