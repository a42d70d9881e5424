import { memo } from 'react';
import { Figures, Notice } from '@/components/kit';
import type { Story } from '@/hooks/shifts';
import { useT } from '@/locales';
import { useFormat } from '@/locales/format';
import { isTrackingOn } from '@domain/shifts';
import { timeOnSite } from '@domain/tracking/route';
import { EditHistory } from './EditHistory';
import { ShiftReview } from './ShiftReview';
import { Timeline } from './Timeline';

// Memoised, as a replay draws the screen around it ten times a second.
export const StoryFacts = memo(function StoryFacts({ story }: { story: Story }) {
  const t = useT();
  const format = useFormat();
  const { route, until, tracking, pathAccess } = story;
  const site = story.project?.site;
  const isOff = !isTrackingOn(tracking);
  const isMeasured = pathAccess === 'shown' && (!isOff || route.sightings.length > 1);
  const needsReview =
    story.claimedClockOutAt !== null || (story.status === 'autoClosed' && !story.endReviewed);

  return (
    <>
      {story.voided && <Notice title={t('shifts.void.done')} text={t('shifts.void.doneHelp')} />}
      <Figures
        figures={[
          { label: t('shifts.duration'), value: format.duration(until - story.clockInAt) },
          {
            label: t('map.states.onSite'),
            value: site && isMeasured ? format.duration(timeOnSite(route, site, until)) : '–',
          },
          {
            label: t('shifts.distance'),
            value: isMeasured ? format.distance(route.distanceM) : '–',
          },
        ]}
      />
      {story.isPaid && !story.voided && (
        <Notice title={t('payroll.paidShift')} text={t('payroll.paidShiftHelp')} />
      )}
      {needsReview && <ShiftReview review={{ ...story, memberId: story.member.id }} />}
      {tracking === 'noPhone' && <Notice text={t('shifts.noPhone', { name: story.openedBy })} />}
      {isOff && tracking !== 'noPhone' && (
        <Notice
          tone="warning"
          title={t('map.states.trackingOff')}
          text={t(`shifts.offBecause.${tracking}`)}
        />
      )}
      {story.flags.map((flag) => (
        <Notice
          key={flag}
          tone="warning"
          title={t(`shifts.flags.${flag}.title`)}
          text={t(`shifts.flags.${flag}.text`)}
        />
      ))}
      {pathAccess !== 'shown' && <Notice text={t(`shifts.path.${pathAccess}`)} />}
      <Timeline story={story} />
      {story.edits.length > 0 && <EditHistory story={story} />}
    </>
  );
});
