import { useState } from 'react';
import {
  Button,
  ConfirmSheet,
  IconDisc,
  ListScreen,
  Row,
  Sheet,
  SubmitButton,
  TextField,
  useForm,
} from '@/components/kit';
import {
  useArchiveWarehouse,
  useSaveWarehouse,
  useWarehouses,
  type Warehouse,
} from '@/hooks/stock';
import { useT } from '@/locales';
import { grouped, rupiahText } from '@domain/amounts';
import { warehouseForm } from '@domain/stock';

function WarehouseSheet({ warehouse, onClose }: { warehouse?: Warehouse; onClose: () => void }) {
  const t = useT();
  const save = useSaveWarehouse(warehouse?.id);
  const archive = useArchiveWarehouse();
  const [isAsking, setAsking] = useState(false);
  const form = useForm(warehouseForm, { name: warehouse?.name ?? '' }, ({ name }) =>
    save(name).then(onClose),
  );

  return (
    <Sheet
      title={t(warehouse ? 'stock.warehouses.edit' : 'stock.warehouses.add')}
      onClose={onClose}
    >
      <TextField form={form} name="name" kind="name" label={t('stock.warehouses.name')} />
      <SubmitButton form={form} label={t('common.save')} />
      {warehouse && (
        <Button
          compact
          look="danger"
          label={t('stock.warehouses.archive')}
          onPress={() => setAsking(true)}
        />
      )}
      {warehouse && isAsking && (
        <ConfirmSheet
          title={t('stock.warehouses.archiveTitle')}
          text={t('stock.warehouses.archiveHelp')}
          action={{
            label: t('stock.confirmArchive'),
            onPress: () => archive(warehouse.id).then(onClose),
          }}
          onClose={() => setAsking(false)}
        />
      )}
    </Sheet>
  );
}

export function WarehousesScreen() {
  const t = useT();
  const query = useWarehouses();
  const [editing, setEditing] = useState<{ warehouse?: Warehouse }>();

  return (
    <>
      <ListScreen
        title={t('stock.warehouses.title')}
        query={query}
        items={query.data ?? []}
        row={(warehouse) => (
          <Row
            leading={<IconDisc name="storefront-outline" />}
            title={warehouse.name}
            detail={[
              t('stock.warehouses.products', {
                count: warehouse.products,
                number: grouped(warehouse.products),
              }),
              rupiahText(warehouse.value),
            ]}
            onPress={() => setEditing({ warehouse })}
          />
        )}
        empty={{
          icon: 'storefront-outline',
          title: t('stock.warehouses.empty'),
          text: t('stock.warehouses.emptyHelp'),
        }}
        footer={
          <Button icon="add" label={t('stock.warehouses.add')} onPress={() => setEditing({})} />
        }
      />
      {editing && <WarehouseSheet {...editing} onClose={() => setEditing(undefined)} />}
    </>
  );
}
