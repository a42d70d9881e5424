import { Notice } from '@/components/kit';
import { usePhone } from '@/context/phone';
import { useOpen } from '@/hooks/navigation';
import { useIsStorageFull, useUnsent } from '@/hooks/outbox';
import { describeRefusal, useT } from '@/locales';
import { useFormat } from '@/locales/format';
import { lookOf } from '@/screens/outbox/looks';
import { CLOCK_TOLERANCE } from '@domain/shifts';

export function Warnings() {
  const t = useT();
  const open = useOpen();
  const format = useFormat();
  const isStorageFull = useIsStorageFull();
  const refused = useUnsent().find((item) => item.refusal);
  const skew = usePhone(({ identity, clockCorrection }) =>
    Math.abs((identity?.clockSkew ?? 0) - clockCorrection),
  );

  return (
    <>
      {isStorageFull && <Notice tone="bad" text={t('outbox.refusals.storage_full')} />}
      {refused?.refusal && (
        <Notice
          tone="bad"
          title={t('outbox.refusedTitle', { what: t(lookOf(refused).title) })}
          text={describeRefusal(t, refused.refusal)}
          onPress={() => open('outbox')}
        />
      )}
      {skew > CLOCK_TOLERANCE && (
        <Notice tone="warning" text={t('clock.clockOff', { time: format.duration(skew) })} />
      )}
    </>
  );
}
