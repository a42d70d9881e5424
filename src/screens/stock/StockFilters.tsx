import { useState } from 'react';
import { Button, Chip, Chips, ChoiceSheet } from '@/components/kit';
import { useMay } from '@/context/MemberProvider';
import { useOpen } from '@/hooks/navigation';
import type { StockFilter, StockPage } from '@/hooks/stock';
import { useT } from '@/locales';
import { grouped } from '@domain/amounts';

interface Props {
  stock: StockPage;
  filter: StockFilter;
  onChange: (filter: StockFilter) => void;
}

export function StockFilters({ stock: { totals, warehouses }, filter, onChange }: Props) {
  const t = useT();
  const open = useOpen();
  const mayManage = useMay('stockManage');
  const [isChoosing, setChoosing] = useState(false);
  const warehouse = warehouses.find(({ id }) => id === filter.warehouseId);

  const chip = (only: StockFilter['only'], label: string, count: number) => (
    <Chip
      label={`${label} ${grouped(count)}`}
      chosen={filter.only === only}
      onPress={() => onChange({ ...filter, only })}
    />
  );

  function manageWarehouses() {
    setChoosing(false);
    open('warehouses');
  }

  return (
    <>
      <Chips>
        {chip(undefined, t('common.all'), totals.products)}
        {chip('low', t('stock.low'), totals.low)}
        <Chip
          icon="chevron-down"
          label={warehouse?.name ?? t('stock.warehouse')}
          chosen={Boolean(filter.warehouseId)}
          onPress={() => setChoosing(true)}
        />
        {(totals.archived > 0 || filter.only === 'archived') &&
          mayManage &&
          chip('archived', t('stock.archived'), totals.archived)}
      </Chips>
      {isChoosing && (
        <ChoiceSheet
          label={t('stock.warehouse')}
          value={filter.warehouseId ?? ''}
          choices={[
            { value: '', label: t('stock.warehouses.all') },
            ...warehouses.map(({ id, name }) => ({ value: id, label: name })),
          ]}
          onChange={(id) => onChange({ ...filter, warehouseId: id || undefined })}
          onClose={() => setChoosing(false)}
        >
          {mayManage && (
            <Button
              compact
              look="outline"
              label={t('stock.warehouses.manage')}
              onPress={manageWarehouses}
            />
          )}
        </ChoiceSheet>
      )}
    </>
  );
}
