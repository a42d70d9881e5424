import { StyleSheet, View } from 'react-native';
import { type IconName, Row, Text } from '@/components/kit';
import type { Movement } from '@/hooks/stock';
import { type Translate, useT } from '@/locales';
import { useFormat } from '@/locales/format';
import { type MovementType, quantityText } from '@domain/stock';

const ICONS: Record<MovementType, IconName> = {
  in: 'arrow-down-outline',
  out: 'arrow-up-outline',
  transfer: 'swap-horizontal-outline',
  adjust: 'clipboard-outline',
  usage: 'hammer-outline',
};

export function movementTitle(t: Translate, { type, standing }: Movement) {
  const what = t(`stock.types.${type}`);
  return standing === 'reversal' || standing === 'reversed'
    ? t(`stock.history.${standing}`, { what })
    : what;
}

export function MovementRow({ movement, onPress }: { movement: Movement; onPress: () => void }) {
  const t = useT();
  const format = useFormat();
  const { type, at, qty, change, balance, warehouse, toWarehouse, project } = movement;
  const isGain = Number(change) > 0;

  return (
    <Row
      icon={movement.standing === 'reversal' ? 'arrow-undo-outline' : ICONS[type]}
      title={movementTitle(t, movement)}
      detail={`${format.dateTime(at)}\n${
        toWarehouse
          ? t('stock.history.fromTo', { from: warehouse, to: toWarehouse })
          : (project ?? warehouse)
      }`}
      trailing={
        <View style={styles.figures}>
          <Text kind="strong" color={isGain ? 'good' : 'heading'}>
            {isGain && '+'}
            {quantityText(type === 'transfer' ? qty : change)}
          </Text>
          <Text kind="caption">{t('stock.history.left', { qty: quantityText(balance) })}</Text>
        </View>
      }
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({ figures: { alignItems: 'flex-end', maxWidth: '45%' } });
