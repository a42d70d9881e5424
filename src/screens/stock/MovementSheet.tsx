import { useState } from 'react';
import {
  Button,
  Fact,
  Sheet,
  Stack,
  SubmitButton,
  Text,
  TextField,
  useForm,
} from '@/components/kit';
import { useMay } from '@/context/MemberProvider';
import { type Movement, useReverseMovement } from '@/hooks/stock';
import { useT } from '@/locales';
import { useFormat } from '@/locales/format';
import { rupiahText } from '@domain/amounts';
import { quantityText, reversalForm } from '@domain/stock';
import { dayOf } from '@domain/time';
import { movementTitle } from './MovementRow';

interface Props {
  movement: Movement;
  unit: string;
  onClose: () => void;
}

function Reversal({ movement, onClose }: Omit<Props, 'unit'>) {
  const t = useT();
  const reverse = useReverseMovement();
  const form = useForm(reversalForm, { reason: '' }, ({ reason }) =>
    reverse({ movementId: movement.id, reason }).then(onClose),
  );
  return (
    <>
      <Text>{t('stock.history.reverseHelp')}</Text>
      <TextField form={form} name="reason" kind="text" label={t('stock.history.reason')} />
      <SubmitButton form={form} look="danger" label={t('stock.history.confirmReverse')} />
    </>
  );
}

function MovementFacts({ movement, unit }: Omit<Props, 'onClose'>) {
  const t = useT();
  const format = useFormat();
  const { at, toWarehouse, project, unitCost, cost, note } = movement;
  const isCount = movement.type === 'adjust';
  return (
    <Stack gap={1}>
      <Fact
        label={t('stock.history.time')}
        value={`${format.date(dayOf(at, format.zone))}, ${format.time(at)}`}
      />
      <Fact label={t('stock.history.by')} value={movement.by} />
      <Fact
        label={t(toWarehouse ? 'stock.move.from' : 'stock.warehouse')}
        value={movement.warehouse}
      />
      {toWarehouse && <Fact label={t('stock.move.to')} value={toWarehouse} />}
      {project && <Fact label={t('stock.project')} value={project} />}
      <Fact
        label={t(isCount ? 'stock.history.change' : 'stock.quantity')}
        value={quantityText(isCount ? movement.change : movement.qty, unit)}
      />
      <Fact
        label={t(isCount ? 'stock.move.counted' : 'stock.history.leftThere')}
        value={quantityText(movement.warehouseBalance, unit)}
      />
      {unitCost !== null && <Fact label={t('stock.unitCost')} value={rupiahText(unitCost)} />}
      {cost !== null && <Fact total label={t('stock.history.worth')} value={rupiahText(cost)} />}
      {note && <Text kind="hint">{note}</Text>}
    </Stack>
  );
}

export function MovementSheet({ movement, unit, onClose }: Props) {
  const t = useT();
  const mayReverse = useMay('stockManage') && movement.standing === 'reversible';
  const [isReversing, setReversing] = useState(false);

  return (
    <Sheet
      title={isReversing ? t('stock.history.reverseTitle') : movementTitle(t, movement)}
      onClose={onClose}
    >
      {isReversing ? (
        <Reversal movement={movement} onClose={onClose} />
      ) : (
        <MovementFacts movement={movement} unit={unit} />
      )}
      {mayReverse && !isReversing && (
        <Button
          compact
          look="danger"
          label={t('stock.history.reverse')}
          onPress={() => setReversing(true)}
        />
      )}
    </Sheet>
  );
}
