import { type ReactNode, useState } from 'react';
import { Avatar, Button, ConfirmSheet, Fill, Inline, List, Row, Text } from '@/components/kit';
import { useT } from '@/locales';
import { useFormat } from '@/locales/format';
import { rupiahText } from '@domain/amounts';
import type { RequestStep } from '@domain/approvals/decision';

/** Who asked, and how the request stands. */
export function Requester({ name, badge }: { name: string; badge: ReactNode }) {
  return (
    <Inline>
      <Avatar solid name={name} />
      <Fill>
        <Inline gap={0.5} style={{ flexWrap: 'wrap', justifyContent: 'space-between' }}>
          <Text kind="strong">{name}</Text>
          {badge}
        </Inline>
      </Fill>
    </Inline>
  );
}

const STEP_ICONS = {
  requested: 'paper-plane-outline',
  approved: 'checkmark-circle-outline',
  rejected: 'close-circle-outline',
  withdrawn: 'arrow-undo-outline',
  ordered: 'cart-outline',
  received: 'cube-outline',
  unreceived: 'arrow-undo-outline',
  cancelled: 'arrow-undo-outline',
  voided: 'arrow-undo-outline',
} as const;

type StepName = keyof typeof STEP_ICONS;
type Step = RequestStep & { name: StepName; amount?: number | null; reason?: string | null };

/** The steps that a request has been through, each with who took it and when. */
export function StepList({ steps }: { steps: Step[] }) {
  const t = useT();
  const format = useFormat();
  if (steps.length === 0) return null;
  return (
    <List title={t('approvals.history')}>
      {steps.map(({ name, by, at, amount, reason }, index) => (
        <Row
          key={index}
          icon={STEP_ICONS[name]}
          title={t(`approvals.steps.${name}`) + (amount ? ` · ${rupiahText(amount)}` : '')}
          detail={[by, format.dateTime(at) + (reason ? `\n${reason}` : '')]}
        />
      ))}
    </List>
  );
}

/** The same for a request that takes each step once at most. */
export function RequestSteps(taken: Partial<Record<StepName, RequestStep | null>>) {
  const names = Object.keys(STEP_ICONS) as StepName[];
  return (
    <StepList steps={names.flatMap((name) => (taken[name] ? { ...taken[name], name } : []))} />
  );
}

interface CancelProps {
  label: string;
  title: string;
  text: string;
  confirmLabel: string;
  onConfirm: () => Promise<unknown>;
}

export function CancelRequestButton({ label, confirmLabel, onConfirm, ...question }: CancelProps) {
  const [isAsking, setAsking] = useState(false);
  return (
    <>
      <Button compact look="danger" label={label} onPress={() => setAsking(true)} />
      {isAsking && (
        <ConfirmSheet
          {...question}
          action={{ label: confirmLabel, onPress: onConfirm }}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
