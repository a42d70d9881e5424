import { useState } from 'react';
import { View } from 'react-native';
import { ConfirmSheet, Divider, IconButton, Row, Sheet } from '@/components/kit';
import { useOpen } from '@/hooks/navigation';
import { useDraftActions } from '@/hooks/payroll';
import { useT } from '@/locales';
import { useFormat } from '@/locales/format';
import type { Period } from '@domain/time';
import { PeriodSheet } from './PeriodSheet';

export function DraftMenu({ draft }: { draft: Period & { id: string } }) {
  const t = useT();
  const open = useOpen();
  const format = useFormat();
  const { deleteDraft } = useDraftActions(draft.id);
  const [sheet, setSheet] = useState<'menu' | 'dates' | 'delete'>();
  const close = () => setSheet(undefined);

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={t('payroll.draftOptions')}
        onPress={() => setSheet('menu')}
      />
      {sheet === 'menu' && (
        <Sheet title={format.period(draft)} onClose={close}>
          <View>
            <Row
              icon="calendar-outline"
              title={t('payroll.changeDates')}
              onPress={() => setSheet('dates')}
            />
            <Divider />
            <Row
              icon="trash-outline"
              title={t('payroll.deleteDraft')}
              onPress={() => setSheet('delete')}
            />
          </View>
        </Sheet>
      )}
      {sheet === 'dates' && <PeriodSheet draft={draft} onClose={close} />}
      {sheet === 'delete' && (
        <ConfirmSheet
          title={`${t('payroll.deleteDraft')}?`}
          text={t('payroll.deleteDraftHelp')}
          action={{
            label: t('common.delete'),
            onPress: () => deleteDraft().then(() => open('payroll')),
          }}
          onClose={close}
        />
      )}
    </>
  );
}
