import { useLinkTo } from '@react-navigation/native';
import { useState } from 'react';
import {
  Badge,
  Button,
  Card,
  ConfirmSheet,
  Fill,
  IconDisc,
  Inline,
  Notice,
  Row,
  Stack,
} from '@/components/kit';
import { useRecordedTime } from '@/hooks/clock';
import { type Queued, useOutboxActions } from '@/hooks/outbox';
import { describeRefusal, useT } from '@/locales';
import { useFormat } from '@/locales/format';
import { theme } from '@/theme';
import { SHIFT_AFTER_PAYROLL } from '@domain/payroll';
import { lookOf } from './looks';

export function UnsentItem({ item }: { item: Queued }) {
  const t = useT();
  const format = useFormat();
  const recorded = useRecordedTime();
  const { retry, discard } = useOutboxActions();
  const [sheet, setSheet] = useState<'edit' | 'discard'>();
  const close = () => setSheet(undefined);
  const { icon, title, detail, Editor, editPath } = lookOf(item);
  const linkTo = useLinkTo();
  const edit = editPath ? () => linkTo(editPath(item)) : Editor && (() => setSheet('edit'));
  // Payroll already has the hours of a shift that came too late for it.
  const losesHours = item.kind === 'clockIn' && item.refusal !== SHIFT_AFTER_PAYROLL;

  return (
    <Card gap={0} style={{ paddingVertical: theme.space(0.5) }}>
      <Row
        leading={<IconDisc name={icon} />}
        title={t(title)}
        detail={[format.dateTime(recorded(item.at)), detail?.(item)]}
        badge={
          item.refusal ? (
            <Badge tone="bad" label={t('outbox.refused')} />
          ) : (
            <Badge tone="warning" label={t('outbox.waiting')} />
          )
        }
      />
      {item.refusal && (
        <Stack gap={1} style={{ paddingBottom: theme.space(1.5) }}>
          <Notice tone="bad" text={describeRefusal(t, item.refusal)} />
          <Inline gap={1}>
            {edit && <Button compact label={t('common.edit')} onPress={edit} />}
            <Fill>
              <Button
                compact
                look="outline"
                label={t('common.retry')}
                onPress={() => retry(item)}
              />
            </Fill>
            <Button
              compact
              look="danger"
              label={t('outbox.discard')}
              onPress={() => setSheet('discard')}
            />
          </Inline>
        </Stack>
      )}

      {sheet === 'edit' && Editor && <Editor item={item} onClose={close} />}
      {sheet === 'discard' && (
        <ConfirmSheet
          title={t('outbox.discardTitle')}
          text={t(losesHours ? 'outbox.discardShiftHelp' : 'outbox.discardHelp')}
          action={{ label: t('outbox.confirmDiscard'), onPress: () => discard(item) }}
          onClose={close}
        />
      )}
    </Card>
  );
}
