import { useState } from 'react';
import { Button, Fill, IconButton } from '@/components/kit';
import { useVoidShift } from '@/hooks/corrections';
import { useOpen } from '@/hooks/navigation';
import type { Story } from '@/hooks/shifts';
import { useT } from '@/locales';
import { CloseShiftButton } from './CloseShiftButton';
import { ReasonSheet } from '@/components/ReasonSheet';

/** What a manager can do to a shift, as the buttons of one line. */
export function ShiftActions({ story }: { story: Story }) {
  const t = useT();
  const open = useOpen();
  const voidShift = useVoidShift(story.id);
  const [isVoiding, setVoiding] = useState(false);
  const isActive = story.status === 'active';
  const edit = {
    icon: 'create-outline',
    label: t('shifts.edit.title'),
    onPress: () => open('editShift', { shiftId: story.id }),
  } as const;

  return (
    <>
      <IconButton
        icon="trash-outline"
        label={t('shifts.void.label')}
        onPress={() => setVoiding(true)}
      />
      {isActive && <IconButton {...edit} />}
      <Fill>
        {isActive ? (
          <CloseShiftButton story={story} />
        ) : (
          <Button compact look="outline" {...edit} />
        )}
      </Fill>
      {isVoiding && (
        <ReasonSheet
          title={t('shifts.void.title')}
          text={t('shifts.void.help')}
          label={t('shifts.void.confirm')}
          onConfirm={voidShift}
          onClose={() => setVoiding(false)}
        />
      )}
    </>
  );
}
