import { Card, Divider, Fact, Fill, Inline, Text } from '@/components/kit';
import type { ProjectDetail } from '@/hooks/projects';
import { useT } from '@/locales';
import { CostCard } from './CostCard';
import { Progress, ProjectBadge } from './Progress';
import { SitePreview } from './SitePreview';
import { TeamList } from './TeamList';

export function Overview({ project: { card, cost, site, team } }: { project: ProjectDetail }) {
  const t = useT();
  return (
    <>
      <Card feature gap={1.5}>
        <Inline>
          <Fill accessible>
            <Text kind="hint">{t('projects.progress')}</Text>
            <Text kind="hero">{card.progress.percent}%</Text>
          </Fill>
          <ProjectBadge status={card.status} />
        </Inline>
        <Progress {...card.progress} />
        {card.client && (
          <>
            <Divider />
            <Fact label={t('projects.client')} value={card.client} />
          </>
        )}
      </Card>
      {cost && <CostCard {...cost} projectId={card.id} />}
      {site && <SitePreview site={site} />}
      <TeamList team={team} />
    </>
  );
}
