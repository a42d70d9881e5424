import { useState } from 'react';
import { Button, ConfirmSheet } from '@/components/kit';
import { useCloseShift } from '@/hooks/shifts';
import { useT } from '@/locales';

export function CloseShiftButton({ story }: { story: { id: string; member: { name: string } } }) {
  const t = useT();
  const closeShift = useCloseShift();
  const [isAsking, setAsking] = useState(false);
  return (
    <>
      <Button compact look="danger" label={t('shifts.close')} onPress={() => setAsking(true)} />
      {isAsking && (
        <ConfirmSheet
          title={t('shifts.closeTitle')}
          text={t('shifts.closeHelp', { name: story.member.name })}
          action={{ label: t('shifts.confirmClose'), onPress: () => closeShift(story.id) }}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
