import { useFieldArray, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import {
  Button,
  Card,
  Divider,
  Fact,
  Fill,
  Inline,
  MoneyField,
  QuantityField,
  Stack,
  Text,
  TextField,
} from '@/components/kit';
import type { Form } from '@/components/kit/form';
import { useT } from '@/locales';
import { MOST_RUPIAH, rupiahText } from '@domain/amounts';
import { BLANK_LINE, type InvoiceInput, MOST_LINES, pricedLine, totalOf } from '@domain/invoices';

interface Props {
  form: Form<InvoiceInput>;
}

function RunningTotal({ form: { control } }: Props) {
  const t = useT();
  const typed = useWatch({ control, name: 'lines' });
  const read = typed.flatMap((line) => pricedLine.safeParse(line).data ?? []);
  const total = totalOf(read);
  const isNothing = total === 0 && read.length === typed.length;
  return (
    <Stack gap={0.5}>
      <Fact
        total
        label={t('invoices.total')}
        value={total > MOST_RUPIAH ? '' : rupiahText(total)}
      />
      {(isNothing || total > MOST_RUPIAH) && (
        <Text kind="hint" color="bad" role="alert">
          {t(isNothing ? 'common.invalid.aboveZero' : 'common.invalid.tooMuch')}
        </Text>
      )}
    </Stack>
  );
}

export function LineFields({ form }: Props) {
  const t = useT();
  const { fields, append, remove } = useFieldArray({ control: form.control, name: 'lines' });

  return (
    <Card>
      {fields.map(({ id }, index) => (
        <Stack key={id} gap={1.5}>
          <TextField
            form={form}
            name={`lines.${index}.description`}
            kind="text"
            label={`${t('invoices.item')} ${index + 1}`}
          />
          <Inline style={styles.figures}>
            <View style={styles.quantity}>
              <QuantityField form={form} name={`lines.${index}.qty`} label={t('invoices.qty')} />
            </View>
            <Fill>
              <MoneyField
                form={form}
                name={`lines.${index}.unitPrice`}
                label={t('invoices.unitPrice')}
              />
            </Fill>
          </Inline>
          {fields.length > 1 && (
            <Button
              compact
              look="plain"
              icon="trash-outline"
              label={t('invoices.removeItem', { number: index + 1 })}
              onPress={() => remove(index)}
            />
          )}
          <Divider />
        </Stack>
      ))}
      {fields.length < MOST_LINES && (
        <Button
          compact
          look="outline"
          icon="add"
          label={t('invoices.addItem')}
          onPress={() => append(BLANK_LINE)}
        />
      )}
      <RunningTotal form={form} />
    </Card>
  );
}

const styles = StyleSheet.create({
  figures: { alignItems: 'flex-start' },
  quantity: { width: '32%' },
});
