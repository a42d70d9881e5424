import { type ReactNode, useState } from 'react';
import { Avatar, Button, ConfirmSheet, Fill, Inline, List, Row, Text } from '@/components/kit';
import { useT } from '@/locales';
import { useFormat } from '@/locales/format';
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

const STEPS = [
  ['requested', 'paper-plane-outline'],
  ['approved', 'checkmark-circle-outline'],
  ['rejected', 'close-circle-outline'],
  ['cancelled', 'arrow-undo-outline'],
  ['voided', 'arrow-undo-outline'],
] as const;

/** The steps that a request has been through, each with who took it and when. */
export function RequestSteps(
  taken: Partial<Record<(typeof STEPS)[number][0], RequestStep | null>>,
) {
  const t = useT();
  const format = useFormat();
  return (
    <List title={t('approvals.history')}>
      {STEPS.map(
        ([name, icon]) =>
          taken[name] && (
            <Row
              key={name}
              icon={icon}
              title={t(`approvals.steps.${name}`)}
              detail={[taken[name].by, format.dateTime(taken[name].at)]}
            />
          ),
      )}
    </List>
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
