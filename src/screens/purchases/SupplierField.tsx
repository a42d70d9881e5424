import { Chip, Chips, matchesSearch } from '@/components/kit';
import { type Form, Labelled, useField } from '@/components/kit/form';
import { Input } from '@/components/kit/Input';
import { useT } from '@/locales';
import type { PurchaseInput } from '@domain/purchases';

const MOST_OFFERED = 6;

/** Offers earlier suppliers, so that each keeps one spelling. Enter here does not place the order. */
export function SupplierField({ form, known }: { form: Form<PurchaseInput>; known: string[] }) {
  const t = useT();
  const { focusRef, value, onChange, problem } = useField({ form, name: 'supplier' });
  const offered = known.filter((name) => name !== value && matchesSearch(value, name));

  return (
    <Labelled label={t('purchases.supplier')} problem={problem}>
      <Input
        ref={focusRef}
        aria-label={t('purchases.supplier')}
        autoCapitalize="words"
        autoCorrect={false}
        value={value}
        onChangeText={onChange}
        invalid={Boolean(problem)}
      />
      {offered.length > 0 && (
        <Chips>
          {offered.slice(0, MOST_OFFERED).map((name) => (
            <Chip key={name} label={name} onPress={() => onChange(name)} />
          ))}
        </Chips>
      )}
    </Labelled>
  );
}
