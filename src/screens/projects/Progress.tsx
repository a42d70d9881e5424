import { Badge, Bar, Fill, Inline, Stack, Text } from '@/components/kit';
import type { ProjectDetail } from '@/hooks/projects';
import { useT } from '@/locales';
import type { Tone } from '@/theme';
import type { ProjectStatus } from '@domain/projects';

const TONES: Record<ProjectStatus, Tone> = { planned: 'warning', active: 'good', done: 'neutral' };

export function ProjectBadge({ status }: { status: ProjectStatus }) {
  const t = useT();
  return <Badge tone={TONES[status]} label={t(`projects.statuses.${status}`)} />;
}

export function Progress({ percent, tasks, done, overdue }: ProjectDetail['card']['progress']) {
  const t = useT();
  return (
    <Stack gap={1}>
      <Bar share={percent / 100} />
      <Inline>
        <Fill>
          <Text kind="hint">
            {tasks > 0 ? t('projects.tasksDone', { done, tasks }) : t('projects.task.none')}
          </Text>
        </Fill>
        {overdue > 0 && (
          <Text kind="label" color="bad">
            {t('projects.overdue', { number: overdue })}
          </Text>
        )}
      </Inline>
    </Stack>
  );
}
