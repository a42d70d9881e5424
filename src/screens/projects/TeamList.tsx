import { useState } from 'react';
import { Avatar, List, Row } from '@/components/kit';
import type { ProjectDetail } from '@/hooks/projects';
import { useT } from '@/locales';

const AT_FIRST = 3;

export function TeamList({ team }: Pick<ProjectDetail, 'team'>) {
  const t = useT();
  const [isWhole, setWhole] = useState(false);
  const link = {
    label: t(isWhole ? 'common.hide' : 'common.seeAll'),
    onPress: () => setWhole(!isWhole),
  };
  return (
    <List
      title={`${t('projects.team')} (${team.length})`}
      link={team.length > AT_FIRST ? link : undefined}
    >
      {team.length === 0 && (
        <Row icon="people-outline" title={t('projects.noTeam')} detail={t('projects.noTeamHelp')} />
      )}
      {team.slice(0, isWhole ? undefined : AT_FIRST).map(({ id, name, role }) => (
        <Row
          key={id}
          leading={<Avatar name={name} />}
          title={name}
          detail={t(`members.roles.${role}`)}
        />
      ))}
    </List>
  );
}
