import { useAddProducts, useSaveMovement } from '@/hooks/stock';
import { useSaveTask } from '@/hooks/tasks';
import { useT } from '@/locales';
import { useFormat } from '@/locales/format';
import { theme } from '@/theme';
import { grouped } from '@domain/amounts';
import type { Table } from '@domain/assistant/table';
import { taskForm } from '@domain/projects';
import { movementForm, productForm, quantityText } from '@domain/stock';
import { Grid } from '../table/ReplyTable';
import { DraftCard, type DraftProps } from './DraftCard';

export function UsageDraft(props: DraftProps<'usage'>) {
  const t = useT();
  const { id, product, qty, warehouse, project } = props.draft;
  const save = useSaveMovement(undefined, id);
  const typed = {
    type: 'usage',
    product,
    qty: grouped(qty),
    warehouseId: warehouse.id,
    toWarehouseId: '',
    projectId: project.id,
    note: '',
  };
  return (
    <DraftCard
      {...props}
      icon="construct-outline"
      facts={[
        [t('stock.product'), product.name],
        [t('stock.quantity'), quantityText(qty, product.unit)],
        [t('stock.warehouse'), warehouse.name],
        [t('stock.project'), project.name],
      ]}
      path={`/stock/products/${product.id}`}
      save={() => save(movementForm.parse(typed))}
    />
  );
}

export function TaskDraft(props: DraftProps<'task'>) {
  const t = useT();
  const format = useFormat();
  const { id, title, project, assignee, dueDate } = props.draft;
  const save = useSaveTask(project.id, id);
  const typed = { title, assigneeId: assignee?.id ?? '', dueDate: dueDate ?? '', weight: '1' };
  return (
    <DraftCard
      {...props}
      icon="checkbox-outline"
      facts={[
        [t('projects.task.title'), title],
        [t('projects.one'), project.name],
        [t('projects.task.assignee'), assignee?.name ?? t('projects.task.nobody')],
        [t('assistant.draft.due'), dueDate && format.fullDay(dueDate)],
      ]}
      path={`/tasks/${id}`}
      save={() => save(taskForm.parse(typed))}
    />
  );
}

export function ProductsDraft(props: DraftProps<'products'>) {
  const t = useT();
  const { products } = props.draft;
  const add = useAddProducts();
  const checked = () =>
    products.map(({ id, unitCost, minQty, ...rest }) => ({
      ...productForm.parse({ ...rest, unitCost: grouped(unitCost), minQty: grouped(minQty) }),
      id,
    }));

  const table: Table = {
    columns: [
      { label: t('stock.product'), type: 'text' },
      { label: t('stock.sku'), type: 'text' },
      { label: t('stock.unit'), type: 'text' },
      { label: t('stock.unitCost'), type: 'rupiah' },
    ],
    rows: products.map(({ name, sku, unit, unitCost }) => ({ cells: [name, sku, unit, unitCost] })),
  };
  return (
    <DraftCard {...props} icon="cube-outline" path="/stock" save={() => add(checked())}>
      <Grid table={table} cardWidth={theme.widths.form} />
    </DraftCard>
  );
}
