import { useState } from 'react';
import { Button, ChoiceSheet, Fill, Inline } from '@/components/kit';
import { TrackingExplanation } from '@/components/TrackingExplanation';
import { useClockActions, useShiftPlan, useTodaysShifts } from '@/hooks/clock';
import { useCurrentFix } from '@/hooks/position';
import { useToday } from '@/hooks/time';
import { useLocationAccess, useNeedsExplanation } from '@/hooks/tracking';
import { useT } from '@/locales';
import { type Fix, isPrecise } from '@domain/tracking/fix';
import { PING_INTERVAL } from '@domain/tracking/ping-rule';
import { type ClockProps, DayCard } from './DayCard';
import { useLocationObstacle } from './location-obstacle';
import { Position } from './Position';
import { SelfieButton } from './SelfieButton';
import { TodayList } from './TodayList';

export function BeforeShift({ Layout }: ClockProps) {
  const t = useT();
  const today = useToday();
  const hasWorked = useTodaysShifts().length > 0;
  const access = useLocationAccess();
  const obstacle = useLocationObstacle(access);
  const fix = useCurrentFix(access !== undefined && !obstacle);
  const { assignment, project, choices, pick } = useShiftPlan(fix);
  const needsExplanation = useNeedsExplanation();
  const actions = useClockActions();

  const [selfieUri, setSelfieUri] = useState<string | null>(null);
  const [isPicking, setPicking] = useState(false);
  // Kept from the tap, as the system's permission page sends the app to the background.
  const [heldFix, setHeldFix] = useState<Fix | null>(null);

  const clockIn = (at: Fix) =>
    actions.clockIn({ fix: at, project, selfieUri, plannedEnd: assignment?.endsAt ?? null });
  const usable = fix && isPrecise(fix) ? fix : null;

  async function afterExplanation(held: Fix) {
    if (Date.now() - held.at <= PING_INTERVAL) await clockIn(held);
    setHeldFix(null);
  }

  return (
    <Layout
      card={
        <DayCard
          day={today}
          status={{ label: t(hasWorked ? 'clock.clockedOut' : 'clock.notInYet') }}
          project={project}
          hours={assignment}
          onPickProject={!assignment && choices.length > 0 ? () => setPicking(true) : undefined}
        >
          <Position fix={fix} project={project} obstacle={obstacle} />
        </DayCard>
      }
      action={
        obstacle?.remedy ? (
          <Button icon="location-outline" {...obstacle.remedy} />
        ) : (
          <Inline>
            <SelfieButton photo={selfieUri} onChange={setSelfieUri} />
            <Fill>
              <Button
                label={t('clock.clockIn')}
                disabled={!usable}
                onPress={() => usable && (needsExplanation ? setHeldFix(usable) : clockIn(usable))}
              />
            </Fill>
          </Inline>
        )
      }
    >
      <TodayList />
      {isPicking && (
        <ChoiceSheet
          label={t('clock.pickProject')}
          value={project?.id ?? ''}
          choices={[
            ...choices.map(({ id, name }) => ({ value: id, label: name })),
            { value: '', label: t('clock.noProject') },
          ]}
          onChange={pick}
          onClose={() => setPicking(false)}
        />
      )}
      {heldFix && (
        <TrackingExplanation
          declineLabel={t('clock.withoutTracking')}
          onAnswered={() => afterExplanation(heldFix)}
          onClose={() => setHeldFix(null)}
        />
      )}
    </Layout>
  );
}
