import { useLinkTo } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { ZodError } from 'zod';
import {
  Badge,
  Button,
  Card,
  Divider,
  Fact,
  Fill,
  IconDisc,
  type IconName,
  Inline,
  Notice,
  Stack,
  Text,
} from '@/components/kit';
import type { Turn } from '@/hooks/assistant';
import { useSettleDraft } from '@/hooks/assistant-history';
import { useUntilRead } from '@/hooks/handover';
import { useOpen } from '@/hooks/navigation';
import { useUnsent } from '@/hooks/outbox';
import { describeError, describeInvalid, describeRefusal, useT } from '@/locales';
import type { Draft } from '@domain/assistant/draft';

export interface DraftProps<Kind extends Draft['kind'] = Draft['kind']> {
  draft: Extract<Draft, { kind: Kind }>;
  turn: Turn;
  onChange?: () => void;
}

interface Props extends DraftProps {
  icon: IconName;
  /** Those with no value are left out. */
  facts?: [label: string, value: string | null | undefined][];
  /** Where the record is, once it is saved. */
  path: string;
  /** Saves under the draft's id. A record that is `queued` may still be refused. */
  save: () => Promise<unknown>;
  children?: ReactNode;
}

const TONES = {
  open: 'warning',
  queued: 'warning',
  refused: 'bad',
  confirmed: 'good',
  dismissed: 'neutral',
  replaced: 'neutral',
} as const;

export function DraftCard({
  draft,
  turn,
  onChange,
  icon,
  facts = [],
  path,
  save,
  children,
}: Props) {
  const t = useT();
  const open = useOpen();
  const linkTo = useLinkTo();
  const { dismiss, markConfirmed } = useSettleDraft(turn.id);
  const [problem, setProblem] = useState<string>();
  const [isSaving, setSaving] = useState(false);
  const [unsent] = useUntilRead(useUnsent().filter(({ id }) => id === draft.id));
  const standing = turn.outcome ?? (unsent ? (unsent.refusal ? 'refused' : 'queued') : 'open');
  const isDropped = standing === 'dismissed' || standing === 'replaced';
  const title = t(`assistant.draft.kinds.${draft.kind}`);

  async function confirm() {
    setProblem(undefined);
    setSaving(true);
    try {
      if ((await save()) !== 'queued') await markConfirmed();
    } catch (error) {
      setProblem(
        error instanceof ZodError
          ? describeInvalid(t, error.issues[0]!.message)
          : describeError(t, error),
      );
    }
    setSaving(false);
  }

  return (
    <Card gap={1.5} role="group" aria-label={title}>
      <Inline>
        <IconDisc name={icon} tone={isDropped ? 'neutral' : undefined} />
        <Fill>
          <Text kind="strong" role="heading" aria-level={3}>
            {title}
          </Text>
        </Fill>
        <Stack aria-live="polite">
          <Badge tone={TONES[standing]} label={t(`assistant.draft.standing.${standing}`)} />
        </Stack>
      </Inline>
      {!isDropped && (
        <Stack gap={1}>
          <Divider />
          {facts.map(([label, value]) =>
            value ? <Fact key={label} label={label} value={value} /> : null,
          )}
          {children}
        </Stack>
      )}
      {standing === 'open' && (
        <Stack gap={1}>
          {problem && <Notice tone="bad" text={problem} />}
          <Button icon="checkmark" label={t('assistant.draft.confirm')} onPress={confirm} />
          <Inline gap={1}>
            {onChange && (
              <Fill>
                <Button
                  compact
                  look="outline"
                  label={t('assistant.draft.change')}
                  disabled={isSaving}
                  onPress={onChange}
                />
              </Fill>
            )}
            <Fill>
              <Button
                compact
                look="outline"
                label={t('assistant.draft.dismiss')}
                disabled={isSaving}
                onPress={dismiss}
              />
            </Fill>
          </Inline>
        </Stack>
      )}
      {unsent && !turn.outcome && (
        <Notice
          tone={unsent.refusal ? 'bad' : 'neutral'}
          text={unsent.refusal ? describeRefusal(t, unsent.refusal) : t('assistant.draft.queued')}
          onPress={() => open('outbox')}
        />
      )}
      {standing === 'confirmed' && (
        <Button
          compact
          look="outline"
          icon="arrow-forward"
          label={t(`assistant.draft.open.${draft.kind}`)}
          onPress={() => linkTo(path)}
        />
      )}
    </Card>
  );
}
