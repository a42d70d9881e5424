import { Fragment } from 'react';
import { useFieldArray, type UseFormReturn, useFormState } from 'react-hook-form';
import { Button, Card, Divider, Fact, Notice, Stack, Text, toast } from '@/components/kit';
import type { Form } from '@/components/kit/form';
import { ProductChooser } from '@/components/ProductField';
import { useMay } from '@/context/MemberProvider';
import { useCatalogue } from '@/hooks/catalogue';
import { useOpen } from '@/hooks/navigation';
import { useUsualPrice } from '@/hooks/purchases';
import { describeInvalid, useT } from '@/locales';
import { grouped } from '@domain/amounts';
import { oneMore, type PurchaseForm, type PurchaseInput } from '@domain/purchases';
import type { PickedProduct } from '@domain/stock';
import { LineField, sumText } from './LineField';

function AddProduct({ onAdd }: { onAdd: (product: PickedProduct) => void }) {
  const t = useT();
  const open = useOpen();
  const mayRegister = useMay('stockManage');
  const catalogue = useCatalogue({ staleTime: 0 });

  if (catalogue.data?.products.length === 0 && !catalogue.isFetching) {
    return (
      <Notice
        text={t('purchases.noProductsYet')}
        onPress={mayRegister ? () => open('newProduct') : undefined}
      />
    );
  }
  return (
    <ProductChooser
      onPick={onAdd}
      renderListButton={(openList) => (
        <Button look="outline" icon="add" label={t('purchases.addProduct')} onPress={openList} />
      )}
    />
  );
}

interface Props {
  form: Form<PurchaseInput> & { fields: UseFormReturn<PurchaseInput, unknown, PurchaseForm> };
  total: number;
  hint?: string;
}

export function LinesCard({ form, total, hint }: Props) {
  const t = useT();
  const {
    control,
    fields: { getValues, setValue },
  } = form;
  const usualPrice = useUsualPrice();
  const { fields: lines, append, remove } = useFieldArray({ control, name: 'lines' });
  const failure = useFormState({ control, name: 'lines' }).errors.lines;
  const problem = failure?.message ?? failure?.root?.message;

  function lineOf({ id }: PickedProduct) {
    const index = getValues('lines').findIndex(({ product }) => product.id === id);
    return { index, typed: getValues('lines')[index] };
  }

  async function add(product: PickedProduct) {
    const known = lineOf(product);
    if (known.typed) {
      const qty = oneMore(known.typed.qty);
      setValue(`lines.${known.index}.qty`, qty, { shouldDirty: true, shouldValidate: true });
      return toast(`${product.name}: ${qty} ${product.unit}`);
    }

    append({ product, qty: '1', unitCost: '' }, { shouldFocus: false });
    const price = await usualPrice(product.id);
    // By now the line may have moved, gone, or been given a price.
    const { index, typed } = lineOf(product);
    if (price && typed?.unitCost === '')
      setValue(`lines.${index}.unitCost`, grouped(price), { shouldValidate: true });
  }

  return (
    <Card>
      {lines.map(({ id, product }, index) => (
        <Fragment key={id}>
          <LineField form={form} index={index} product={product} onRemove={() => remove(index)} />
          <Divider />
        </Fragment>
      ))}
      <AddProduct onAdd={add} />
      <Stack gap={0.5}>
        <Fact total label={t('purchases.total')} value={sumText(total)} />
        {problem ? (
          <Text kind="hint" color="bad" role="alert">
            {describeInvalid(t, problem)}
          </Text>
        ) : (
          hint && <Text kind="hint">{hint}</Text>
        )}
      </Stack>
    </Card>
  );
}
