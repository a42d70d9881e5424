import { Avatar, Badge, Row } from '@/components/kit';
import type { CrewMember } from '@/hooks/map';
import { useOpen } from '@/hooks/navigation';
import { useT } from '@/locales';
import { useFormat } from '@/locales/format';
import type { Tone } from '@/theme';
import { MINUTE } from '@domain/time';
import type { CrewState } from '@domain/tracking/crew-state';

const LOW_BATTERY = 15;

const TONES: Record<CrewState, Tone> = {
  silent: 'warning',
  trackingOff: 'bad',
  offSite: 'warning',
  approximate: 'neutral',
  still: 'neutral',
  moving: 'good',
  onSite: 'good',
  noPhone: 'neutral',
};

/** Somebody on shift: their state, and its cause where the phone could report one. */
export function CrewRow({ worker }: { worker: CrewMember }) {
  const t = useT();
  const format = useFormat();
  const open = useOpen();
  const { state, tracking, ping, age, battery } = worker;
  const isQuiet = state === 'silent' || state === 'trackingOff' || state === 'noPhone';

  const lastHeard = isQuiet
    ? t(state === 'trackingOff' ? 'map.lastSeen' : 'map.since', {
        time: format.time(ping?.at ?? worker.clockInAt),
      })
    : age < MINUTE
      ? t('map.justNow')
      : t('map.ago', { time: format.duration(age) });

  return (
    <Row
      leading={<Avatar name={worker.name} solid={!isQuiet} />}
      title={worker.name}
      detail={[
        lastHeard,
        tracking !== 'background' && t(`map.causes.${tracking}`),
        state === 'approximate' && `±${format.distance(ping?.acc ?? 0)}`,
        battery !== null &&
          (state === 'silent' || battery <= LOW_BATTERY) &&
          t('map.battery', { battery }),
        worker.flagged && t('map.flagged'),
      ]}
      badge={<Badge label={t(`map.states.${state}`)} tone={TONES[state]} />}
      onPress={() => open('shift', { shiftId: worker.shiftId })}
    />
  );
}
