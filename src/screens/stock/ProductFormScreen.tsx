import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import {
  Button,
  Card,
  ConfirmSheet,
  Cover,
  FormScreen,
  Loaded,
  MoneyField,
  QuantityField,
  Screen,
  TextField,
  toast,
  useForm,
} from '@/components/kit';
import { CodeScanner } from '@/components/scan/CodeScanner';
import { useGoBack, useOpen } from '@/hooks/navigation';
import { type Product, useArchiveProduct, useProduct, useSaveProduct } from '@/hooks/stock';
import { useT } from '@/locales';
import { grouped } from '@domain/amounts';
import { productForm } from '@domain/stock';

function ArchiveButton({ product }: { product: Product }) {
  const t = useT();
  const goBack = useGoBack();
  const archive = useArchiveProduct(product.id);
  const [isAsking, setAsking] = useState(false);
  return (
    <>
      <Button
        compact
        look="danger"
        label={t('stock.form.archive')}
        onPress={() => setAsking(true)}
      />
      {isAsking && (
        <ConfirmSheet
          title={t('stock.form.archiveTitle')}
          text={t('stock.form.archiveHelp')}
          action={{ label: t('stock.confirmArchive'), onPress: () => archive(true).then(goBack) }}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}

function ProductForm({ product, barcode = '' }: { product?: Product; barcode?: string }) {
  const t = useT();
  const open = useOpen();
  const goBack = useGoBack();
  const save = useSaveProduct(product?.id);
  const [isScanning, setScanning] = useState(false);
  const stopScanning = () => setScanning(false);

  const form = useForm(
    productForm,
    {
      name: product?.name ?? '',
      sku: product?.sku ?? '',
      barcode: product?.barcode ?? barcode,
      unit: product?.unit ?? '',
      unitCost: grouped(product?.unitCost ?? ''),
      minQty: grouped(product?.minQty ?? ''),
    },
    async (values) => {
      const productId = await save(values);
      toast(t('common.saved'));
      goBack();
      if (!product) open('product', { productId });
    },
    { sku_taken: 'sku', barcode_taken: 'barcode' },
  );
  const unit = useWatch({ control: form.control, name: 'unit' });

  function takeBarcode(code: string) {
    stopScanning();
    form.fields.setValue('barcode', code, { shouldDirty: true, shouldValidate: true });
  }

  return (
    <FormScreen title={t(product ? 'stock.form.edit' : 'stock.addProduct')} form={form}>
      <Card>
        <TextField form={form} name="name" kind="text" label={t('stock.form.name')} />
        <TextField
          form={form}
          name="sku"
          kind="verbatim"
          label={t('stock.sku')}
          hint={t('stock.form.skuHint')}
        />
        <TextField form={form} name="barcode" kind="verbatim" label={t('stock.form.barcode')} />
        <Button
          compact
          look="outline"
          icon="barcode-outline"
          label={t('stock.scan.title')}
          onPress={() => setScanning(true)}
        />
      </Card>
      <Card>
        <TextField
          form={form}
          name="unit"
          kind="verbatim"
          label={t('stock.unit')}
          hint={t(product ? 'stock.form.unitEditHint' : 'stock.form.unitHint')}
        />
        <MoneyField
          form={form}
          name="unitCost"
          label={t('stock.unitCost')}
          hint={t('stock.form.costHint')}
        />
        <QuantityField
          form={form}
          name="minQty"
          unit={unit}
          label={t('stock.form.minQty')}
          hint={t('stock.form.minQtyHint')}
        />
      </Card>
      {product && !product.archived && <ArchiveButton product={product} />}
      {isScanning && (
        <Cover title={t('stock.scan.title')} onClose={stopScanning}>
          <CodeScanner onCode={takeBarcode} onClose={stopScanning} />
        </Cover>
      )}
    </FormScreen>
  );
}

export const NewProductScreen = ({ barcode }: { barcode?: string }) => (
  <ProductForm barcode={barcode} />
);

export function EditProductScreen({ productId }: { productId: string }) {
  const t = useT();
  const query = useProduct(productId);
  // Saving a form that was filled from the cache would undo a colleague's edit.
  const product = query.isFetchedAfterMount ? query.data : undefined;
  if (product) return <ProductForm product={product} />;
  return (
    <Screen title={t('stock.form.edit')} width="form">
      <Loaded query={{ ...query, data: undefined }}>{() => null}</Loaded>
    </Screen>
  );
}
