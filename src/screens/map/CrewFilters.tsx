import { useState } from 'react';
import { Chip, Chips, ChoiceSheet } from '@/components/kit';
import type { CrewMember } from '@/hooks/map';
import { useT } from '@/locales';
import type { ProjectPlace } from '@domain/geo';
import { needsChecking } from '@domain/tracking/crew-state';

export interface CrewFilter {
  toCheck?: boolean;
  projectId?: string;
  /** The people of a cluster that was opened. */
  group?: string[];
}

export const passes = (worker: CrewMember, { toCheck, projectId, group }: CrewFilter) =>
  (!toCheck || needsChecking(worker)) &&
  (!projectId || worker.projectId === projectId) &&
  (!group || group.includes(worker.shiftId));

interface Props {
  crew: CrewMember[];
  projects: ProjectPlace[];
  filter: CrewFilter;
  onChange: (filter: CrewFilter) => void;
}

export function CrewFilters({ crew, projects, filter, onChange }: Props) {
  const t = useT();
  const [isPicking, setPicking] = useState(false);
  const { toCheck, projectId, group } = filter;
  const count = (wanted: CrewFilter) => crew.filter((worker) => passes(worker, wanted)).length;

  return (
    <>
      <Chips>
        {group && (
          <Chip
            chosen
            icon="close"
            label={t('map.peopleHere', { number: count(filter) })}
            onPress={() => onChange({ toCheck, projectId })}
          />
        )}
        <Chip
          label={`${t('common.all')} ${count({ projectId })}`}
          chosen={!toCheck && !group}
          onPress={() => onChange({ projectId })}
        />
        <Chip
          label={`${t('map.toCheck')} ${count({ projectId, toCheck: true })}`}
          chosen={Boolean(toCheck)}
          onPress={() => onChange({ projectId, toCheck: !toCheck })}
        />
        {projects.length > 0 && (
          <Chip
            icon="chevron-down"
            label={projects.find(({ id }) => id === projectId)?.name ?? t('map.project')}
            chosen={Boolean(projectId)}
            onPress={() => setPicking(true)}
          />
        )}
      </Chips>
      {isPicking && (
        <ChoiceSheet
          label={t('map.project')}
          value={projectId ?? ''}
          choices={[{ id: '', name: t('map.allProjects') }, ...projects].map(({ id, name }) => ({
            value: id,
            label: name,
            detail: t('map.numberOnShift', { number: count({ projectId: id }) }),
          }))}
          onChange={(chosen) => onChange({ toCheck, projectId: chosen })}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}
