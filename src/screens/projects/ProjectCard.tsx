import { Card, Fill, IconDisc, Inline, Text, Touch } from '@/components/kit';
import { useOpen } from '@/hooks/navigation';
import type { ProjectDetail } from '@/hooks/projects';
import { Progress, ProjectBadge } from './Progress';

export function ProjectCard({ id, name, client, status, progress }: ProjectDetail['card']) {
  const open = useOpen();
  const isActive = status === 'active';
  return (
    <Touch onPress={() => open('project', { projectId: id })} style={{ flexGrow: 1 }}>
      <Card style={{ flexGrow: 1, justifyContent: 'space-between' }}>
        <Inline>
          <IconDisc name="business-outline" tone={isActive ? undefined : 'neutral'} />
          <Fill>
            <Text kind="strong" numberOfLines={3}>
              {name}
            </Text>
            {client && (
              <Text kind="hint" numberOfLines={1}>
                {client}
              </Text>
            )}
          </Fill>
          {isActive ? (
            <Text kind="heading">{progress.percent}%</Text>
          ) : (
            <ProjectBadge status={status} />
          )}
        </Inline>
        <Progress {...progress} />
      </Card>
    </Touch>
  );
}
