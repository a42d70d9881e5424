import { useMemo } from 'react';
import type { MapPin } from '@/components/map/scene';
import { SiteMap } from '@/components/map/SiteMap';
import type { Story } from '@/hooks/shifts';
import { useT } from '@/locales';
import { isPrecise } from '@domain/tracking/fix';
import { isGap, linesOf, sightingAt } from '@domain/tracking/route';

/** The whole path, with the worker where they were last seen at `moment`. */
export function StoryMap({ story, moment }: { story: Story; moment: number }) {
  const t = useT();
  const { route, project, clockInPlace, member } = story;
  const lines = useMemo(() => linesOf(route), [route]);
  const projects = useMemo(() => (project ? [project] : []), [project]);
  const seen = sightingAt(route, moment);

  const pins: MapPin[] = route.stops.map((stop, index) => ({
    ...stop,
    id: `stop-${stop.from}`,
    look: { kind: 'stop', number: index + 1 },
  }));
  if (clockInPlace)
    pins.unshift({
      ...clockInPlace,
      id: 'start',
      look: { kind: 'start' },
      label: t('clock.clockIn'),
    });
  if (seen) {
    const faded = isGap(seen, { at: moment });
    pins.push({
      ...seen,
      id: 'person',
      look: { kind: 'person', name: member.name, faded },
      label: member.name,
    });
  }

  return (
    <SiteMap
      frame={[route.path, pins, project?.site ?? []].flat()}
      frameKey={`${story.id}-${lines.length > 0}`}
      projects={projects}
      lines={lines}
      uncertain={seen && !isPrecise(seen) ? seen : null}
      pins={() => pins}
    />
  );
}
