import { useWatch } from 'react-hook-form';
import { Chip, Chips, MoneyField, Stack, TextField, useForm } from '@/components/kit';
import { useRequestAdvance } from '@/hooks/advances';
import { useT } from '@/locales';
import { advanceForm } from '@domain/advances';
import { grouped, readRupiah } from '@domain/amounts';

const USUAL_AMOUNTS = [100_000, 200_000, 500_000];

export function useAdvanceForm(memberId: string, onSent: (advanceId: string) => void) {
  const send = useRequestAdvance();
  const form = useForm(advanceForm, { memberId, amount: '', note: '' }, (advance) =>
    send(advance).then(onSent),
  );
  const amount = readRupiah(useWatch({ control: form.control, name: 'amount' })) ?? 0;
  return { form, amount };
}

export function AdvanceFields({ form, amount }: ReturnType<typeof useAdvanceForm>) {
  const t = useT();
  const fill = (usual: number) =>
    form.fields.setValue('amount', grouped(usual), { shouldDirty: true, shouldValidate: true });

  return (
    <>
      <Stack gap={0.5}>
        <MoneyField form={form} name="amount" label={t('advances.amount')} />
        <Chips>
          {USUAL_AMOUNTS.map((usual) => (
            <Chip
              key={usual}
              label={grouped(usual)}
              chosen={usual === amount}
              onPress={() => fill(usual)}
            />
          ))}
        </Chips>
      </Stack>
      <TextField form={form} name="note" kind="text" label={t('advances.note')} />
    </>
  );
}
