import { Notice } from '@/components/kit';
import { useT } from '@/locales';
import type { SpendingSteps } from '@domain/spending-steps';

/** Why it was rejected, voided or cancelled, if that is the last thing that happened to it. */
export function StandingReason({ steps }: { steps?: SpendingSteps }) {
  const t = useT();
  const last = steps?.at(-1);
  if (!last?.reason) return null;
  return (
    <Notice
      tone={last.name === 'rejected' ? 'bad' : 'neutral'}
      title={`${t(`approvals.steps.${last.name}`)} · ${last.by}`}
      text={last.reason}
    />
  );
}
