import { Fragment, type ReactNode } from 'react';
import { View } from 'react-native';
import { Divider, type IconName, Row } from '@/components/kit';
import { Pin } from '@/components/map/Pin';
import { StoredPhoto } from '@/components/StoredPhoto';
import type { Story } from '@/hooks/shifts';
import { type Translate, useT } from '@/locales';
import { type Format, useFormat } from '@/locales/format';
import { isOnSite, metresBetween, type Point } from '@domain/geo';
import { isTrackingOn } from '@domain/shifts';
import { SILENCE } from '@domain/tracking/fix';

interface Event {
  at: number;
  icon: IconName;
  title: string;
  detail: (string | false | null)[];
  trailing?: ReactNode;
}

function eventsOf(story: Story, t: Translate, format: Format): Event[] {
  const site = story.project?.site;
  const where = (place: Point | null) =>
    place && site
      ? isOnSite(place, site)
        ? t('shifts.onSite')
        : t('shifts.fromSite', {
            distance: format.distance(metresBetween(place, site) - site.radiusM),
          })
      : null;

  const between: Event[] = [
    ...story.route.stops.map((stop, index): Event => ({
      at: stop.from,
      icon: 'pause-circle-outline',
      title: t('shifts.stopped', { time: format.duration(stop.to - stop.from) }),
      detail: [format.span(stop.from, stop.to), where(stop)],
      trailing: <Pin look={{ kind: 'stop', number: index + 1 }} />,
    })),
    ...story.route.gaps.map((gap): Event => ({
      at: gap.from,
      icon: 'help-circle-outline',
      title: t('shifts.gap', { time: format.duration(gap.to - gap.from) }),
      detail: [format.span(gap.from, gap.to)],
    })),
    ...story.trackingChanges.map(({ at, mode }): Event => ({
      at,
      icon: isTrackingOn(mode) ? 'navigate-circle-outline' : 'alert-circle-outline',
      title: t(isTrackingOn(mode) ? 'tracking.status.background.title' : 'map.states.trackingOff'),
      detail: [format.time(at), mode !== 'background' && t(`map.causes.${mode}`)],
    })),
  ].sort((a, b) => a.at - b.at);

  const { clockInAt, clockInReceivedAt, clockOutAt, claimedClockOutAt, status } = story;
  const start: Event = {
    at: clockInAt,
    icon: 'log-in-outline',
    title: t('shifts.clockedIn'),
    detail: [
      format.time(clockInAt),
      where(story.clockInPlace),
      story.openedBy && t('shifts.by', { name: story.openedBy }),
      clockInReceivedAt - clockInAt > SILENCE &&
        t('shifts.received', { time: format.dateTime(clockInReceivedAt) }),
    ],
    trailing: story.selfiePath && (
      <StoredPhoto path={story.selfiePath} label={t('clock.selfie.title')} />
    ),
  };
  if (clockOutAt === null) return [start, ...between];

  const end: Event = {
    at: clockOutAt,
    icon: 'log-out-outline',
    title: t(`shifts.status.${status}`),
    detail: [
      format.time(clockOutAt),
      where(story.clockOutPlace),
      story.closedBy && t('shifts.by', { name: story.closedBy }),
      claimedClockOutAt !== null && t('shifts.claimed', { time: format.time(claimedClockOutAt) }),
    ],
  };
  return [start, ...between, end];
}

export function Timeline({ story }: { story: Story }) {
  const t = useT();
  const format = useFormat();
  return (
    <View>
      {eventsOf(story, t, format).map(({ at, ...event }) => (
        <Fragment key={`${event.icon}-${at}`}>
          <Divider />
          <Row {...event} />
        </Fragment>
      ))}
    </View>
  );
}
