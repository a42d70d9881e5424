import { Button } from '@/components/kit';
import { useMay } from '@/context/MemberProvider';
import { useOpen } from '@/hooks/navigation';
import { useT } from '@/locales';

/** Opens the form of every movement that the member may make. For a worker that is usage. */
export function MoveButton(start: { productId?: string }) {
  const t = useT();
  const open = useOpen();
  const mayUse = useMay('stockUse');
  return useMay('stockManage', 'stockAdjust') ? (
    <Button
      icon="swap-vertical-outline"
      label={t('stock.move.title')}
      onPress={() => open('moveStock', start)}
    />
  ) : (
    mayUse && (
      <Button
        icon="hammer-outline"
        label={t('stock.usage.record')}
        onPress={() => open('recordUsage', start)}
      />
    )
  );
}
