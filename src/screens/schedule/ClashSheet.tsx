import { View } from 'react-native';
import { Button, Row, Sheet, Stack, Text } from '@/components/kit';
import type { Clash } from '@/hooks/schedule';
import { useT } from '@/locales';
import { useFormat } from '@/locales/format';
import type { ClashChoice } from '@domain/schedule';

const MOST_NAMED = 4;

interface Props {
  clashes: Clash[];
  onChoose: (choice: ClashChoice) => Promise<void>;
  onClose: () => void;
}

export function ClashSheet({ clashes, onChoose, onClose }: Props) {
  const t = useT();
  const format = useFormat();
  return (
    <Sheet title={t('schedule.clash.title')} onClose={onClose}>
      <View>
        <Text>{t('schedule.clash.help')}</Text>
        {clashes.slice(0, MOST_NAMED).map(({ id, name, days, isAway, isBooked }) => (
          <Row
            key={id}
            title={name}
            detail={[
              days.length > 2
                ? t('schedule.days', { count: days.length })
                : days.map(format.shortDay).join(' & '),
              isBooked && t('schedule.clash.overlap'),
              isAway && t('schedule.clash.leave'),
            ]}
          />
        ))}
        {clashes.length > MOST_NAMED && (
          <Text kind="hint">{t('attendance.others', { number: clashes.length - MOST_NAMED })}</Text>
        )}
      </View>
      <Stack gap={1}>
        <Button label={t('schedule.clash.skip')} onPress={() => onChoose('skip')} />
        {clashes.some(({ isBooked }) => isBooked) && (
          <Button
            look="outline"
            label={t('schedule.clash.replace')}
            onPress={() => onChoose('replace')}
          />
        )}
        <Button look="plain" label={t('schedule.clash.keep')} onPress={() => onChoose('keep')} />
      </Stack>
    </Sheet>
  );
}
