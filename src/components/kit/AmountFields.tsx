import type { FieldValues } from 'react-hook-form';
import { useT } from '@/locales';
import { grouped, readQuantity, readRupiah, rupiahText } from '@domain/amounts';
import { type FieldProps, Labelled, useField } from './form';
import { Input } from './Input';
import { Text } from './Text';

const digitsIn = (text: string) => text.replace(/\D/g, '');

/** Regroups after a digit is typed or deleted. The user's own marks stay, or "1.5jt" would be 15. */
function regrouped(before: string, typed: string) {
  const change = typed.length - before.length;
  const isOneDigit =
    Math.abs(change) === 1 && digitsIn(typed).length - digitsIn(before).length === change;
  const isOurs = /^\d*$/.test(typed) || (isOneDigit && before === grouped(digitsIn(before)));
  return isOurs ? grouped(digitsIn(typed).replace(/^0+(?=[1-9])/, '')) : typed;
}

export function MoneyField<Values extends FieldValues>({
  form,
  name,
  label,
  hint,
}: FieldProps<Values>) {
  const t = useT();
  const { focusRef, value, onChange, problem } = useField({ form, name });
  const amount = readRupiah(value);
  const isRewritten = amount !== null && grouped(amount) !== value;
  return (
    <Labelled
      label={label}
      hint={isRewritten ? t('common.readAs', { value: rupiahText(amount) }) : hint}
      problem={problem}
    >
      <Input
        ref={focusRef}
        aria-label={label}
        inputMode="numeric"
        leading={
          <Text kind="strong" color="hint" style={{ flexShrink: 0 }}>
            Rp
          </Text>
        }
        value={value}
        onChangeText={(typed) => onChange(regrouped(value, typed))}
        invalid={Boolean(problem)}
      />
    </Labelled>
  );
}

export function QuantityField<Values extends FieldValues>({
  form,
  name,
  label,
  hint,
  unit = '',
}: FieldProps<Values> & { unit?: string }) {
  const t = useT();
  const { focusRef, value, onChange, problem } = useField({ form, name });
  // With no grouping, so that "1.728" shows as 1728 and not as what was typed.
  const reading = readQuantity(value)?.replace('.', ',');
  return (
    <Labelled
      label={label}
      hint={
        reading && reading !== value ? t('common.readAs', { value: `${reading} ${unit}` }) : hint
      }
      problem={problem}
    >
      <Input
        ref={focusRef}
        aria-label={label}
        inputMode="decimal"
        trailing={
          <Text color="hint" numberOfLines={1} style={{ paddingRight: 16 }}>
            {unit}
          </Text>
        }
        value={value}
        onChangeText={onChange}
        invalid={Boolean(problem)}
      />
    </Labelled>
  );
}
