import { useState } from 'react';
import { Button, Fact, Sheet, Stack, Text } from '@/components/kit';
import { ReasonSheet } from '@/components/ReasonSheet';
import { type CashEntry, useVoidCash } from '@/hooks/cash';
import { useT } from '@/locales';
import { useFormat } from '@/locales/format';
import { entryAmount } from './entry-words';

/** For an entry with no source to open. */
export function CashEntrySheet({ entry, onClose }: { entry: CashEntry; onClose: () => void }) {
  const t = useT();
  const format = useFormat();
  const voidCash = useVoidCash(entry.sourceId);
  const [isVoiding, setVoiding] = useState(false);
  const { period, project, note } = entry;
  const voidLabel = t('cash.entries.void');

  if (isVoiding) {
    return (
      <ReasonSheet
        title={voidLabel}
        text={t('cash.entries.voidHelp')}
        label={t('invoices.confirmVoid')}
        onConfirm={voidCash}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet title={t(`cash.categories.${entry.category}`)} onClose={onClose}>
      <Stack gap={1}>
        <Fact total label={t('cash.amount')} value={entryAmount(entry)} />
        <Fact label={t('invoices.date')} value={format.date(entry.date)} />
        {period && <Fact label={t('cash.period.title')} value={format.period(period)} />}
        {project && <Fact label={t('cash.project')} value={project} />}
        <Fact label={t('cash.recordedBy')} value={entry.by} />
        {note && <Text kind="hint">{note}</Text>}
      </Stack>
      {entry.source === 'manual' && entry.standing === 'stands' && (
        <Button compact look="danger" label={voidLabel} onPress={() => setVoiding(true)} />
      )}
    </Sheet>
  );
}
