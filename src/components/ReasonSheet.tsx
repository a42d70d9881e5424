import { Sheet, SubmitButton, Text, TextField, useForm } from '@/components/kit';
import { useT } from '@/locales';
import { reasonForm } from '@domain/attendance';

interface Props {
  title: string;
  text: string;
  label: string;
  onConfirm: (reason: string) => Promise<unknown>;
  onClose: () => void;
}

export function ReasonSheet({ title, text, label, onConfirm, onClose }: Props) {
  const t = useT();
  const form = useForm(reasonForm, { reason: '' }, ({ reason }) => onConfirm(reason).then(onClose));
  return (
    <Sheet title={title} onClose={onClose}>
      <Text>{text}</Text>
      <TextField form={form} name="reason" kind="note" label={t('shifts.edit.reason')} />
      <SubmitButton form={form} look="danger" label={label} />
    </Sheet>
  );
}
