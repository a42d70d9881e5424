import { CancelRequestButton } from '@/components/RequestParts';
import { useCancelLeave } from '@/hooks/leave';
import { useT } from '@/locales';

export function CancelLeaveButton({ leaveId }: { leaveId: string }) {
  const t = useT();
  const cancel = useCancelLeave();
  return (
    <CancelRequestButton
      label={t('leave.cancel')}
      title={t('leave.cancelTitle')}
      text={t('leave.cancelHelp')}
      confirmLabel={t('leave.confirmCancel')}
      onConfirm={() => cancel(leaveId)}
    />
  );
}
