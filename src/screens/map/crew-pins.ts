import { useMemo } from 'react';
import Supercluster from 'supercluster';
import type { MapPin, Viewport } from '@/components/map/scene';
import type { CrewMember } from '@/hooks/map';
import { useOpen } from '@/hooks/navigation';
import { useT } from '@/locales';
import { useFormat } from '@/locales/format';
import { MINUTE } from '@domain/time';
import { needsChecking } from '@domain/tracking/crew-state';
import { isPrecise, SILENCE } from '@domain/tracking/fix';

// Past any zoom that a map reaches, so that people who share a spot never hide each other.
const CLUSTERING = { radius: 56, maxZoom: 22 };

function indexOf(crew: CrewMember[]) {
  return new Supercluster<{ worker: CrewMember }>(CLUSTERING).load(
    crew.flatMap((worker) =>
      worker.ping
        ? [
            {
              type: 'Feature' as const,
              properties: { worker },
              geometry: { type: 'Point' as const, coordinates: [worker.ping.lng, worker.ping.lat] },
            },
          ]
        : [],
    ),
  );
}

/** A pin for each worker in view, or one for several where they would overlap. */
export function useCrewPins(crew: CrewMember[], onOpenGroup: (shiftIds: string[]) => void) {
  const t = useT();
  const open = useOpen();
  const format = useFormat();
  const index = useMemo(() => indexOf(crew), [crew]);

  function personPin({ shiftId, name, state, age, ping }: CrewMember) {
    const heard = age < MINUTE ? t('map.now') : format.duration(age);
    const caption =
      ping && !isPrecise(ping) ? `${heard} · ±${format.distance(ping.acc ?? 0)}` : heard;
    return {
      id: shiftId,
      label: `${name}, ${t(`map.states.${state}`)}, ${caption}`,
      look: {
        kind: 'person',
        name,
        caption,
        faded: age > SILENCE || state === 'trackingOff',
      } as const,
      onPress: () => open('shift', { shiftId }),
    };
  }

  function groupPin(group: CrewMember[]) {
    return {
      id: `group-${group[0]?.shiftId}`,
      label: t('map.peopleHere', { number: group.length }),
      look: { kind: 'cluster', count: group.length, alert: group.some(needsChecking) } as const,
      onPress: () => onOpenGroup(group.map(({ shiftId }) => shiftId)),
    };
  }

  return ({ bounds, zoom }: Viewport): MapPin[] =>
    index.getClusters(bounds, Math.floor(zoom)).map(({ properties, geometry }) => ({
      lng: geometry.coordinates[0]!,
      lat: geometry.coordinates[1]!,
      ...('worker' in properties
        ? personPin(properties.worker)
        : groupPin(
            index.getLeaves(properties.cluster_id, Infinity).map((leaf) => leaf.properties.worker),
          )),
    }));
}
