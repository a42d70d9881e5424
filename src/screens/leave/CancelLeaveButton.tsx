import { useState } from 'react';
import { Button, ConfirmSheet } from '@/components/kit';
import { useCancelLeave } from '@/hooks/leave';
import { useT } from '@/locales';

export function CancelLeaveButton({ leaveId }: { leaveId: string }) {
  const t = useT();
  const cancel = useCancelLeave();
  const [isAsking, setAsking] = useState(false);
  return (
    <>
      <Button compact look="danger" label={t('leave.cancel')} onPress={() => setAsking(true)} />
      {isAsking && (
        <ConfirmSheet
          title={t('leave.cancelTitle')}
          text={t('leave.cancelHelp')}
          action={{ label: t('leave.confirmCancel'), onPress: () => cancel(leaveId) }}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
