import { useMemo } from 'react';
import { fetchLiveMap } from '@/services/map';
import { SECOND } from '@domain/time';
import { crewState, mostUrgentFirst } from '@domain/tracking/crew-state';
import { useRead } from './data';
import { useServerNow } from './time';

export function useLiveMap() {
  const query = useRead(['live-map'], fetchLiveMap, { refetchInterval: 30 * SECOND });
  const { data } = query;
  const now = useServerNow(query);

  const crew = useMemo(() => {
    const projects = new Map(data?.projects.map((project) => [project.id, project]));
    return (data?.crew ?? [])
      .map((worker) => {
        const project = projects.get(worker.projectId ?? '');
        const state = crewState({ ...worker, site: project?.site }, now);
        return {
          ...worker,
          project,
          state,
          age: Math.max(0, now - (worker.ping?.at ?? worker.clockInAt)),
        };
      })
      .sort(mostUrgentFirst);
  }, [data, now]);

  return { query, crew };
}

export type CrewMember = ReturnType<typeof useLiveMap>['crew'][number];
