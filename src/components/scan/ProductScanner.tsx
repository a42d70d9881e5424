import { useEffect, useEffectEvent, useState } from 'react';
import { Button, Card, Cover, Empty, Screen, Text } from '@/components/kit';
import { useMay } from '@/context/MemberProvider';
import { type CodeResult, useCodeLookUp } from '@/hooks/catalogue';
import { useOpen } from '@/hooks/navigation';
import { useT } from '@/locales';
import type { PickedProduct } from '@domain/stock';
import { CodeScanner } from './CodeScanner';

interface NoProductProps {
  result: CodeResult;
  onAgain: () => void;
  onClose: () => void;
}

function NoProduct({ result, onAgain, onClose }: NoProductProps) {
  const t = useT();
  const open = useOpen();
  const mayMend = useMay('stockManage') && result.status !== 'unknownOffline';
  const isArchived = 'product' in result;

  function mend() {
    onClose();
    if (isArchived) open('product', { productId: result.product.id });
    else open('newProduct', { barcode: result.code });
  }

  const help =
    result.status === 'unknownOffline' ? 'offlineHelp' : mayMend ? 'registerHelp' : 'askHelp';
  return (
    <Screen
      title={t('stock.scan.title')}
      width="form"
      footer={
        <>
          {mayMend && (
            <Button
              label={t(isArchived ? 'stock.scan.open' : 'stock.scan.register')}
              onPress={mend}
            />
          )}
          <Button
            look={mayMend ? 'outline' : 'primary'}
            icon="barcode-outline"
            label={t('stock.scan.again')}
            onPress={onAgain}
          />
        </>
      }
    >
      <Card feature gap={0} role="alert">
        <Empty
          icon={isArchived ? 'archive-outline' : 'help'}
          title={t(isArchived ? 'stock.archived' : 'stock.scan.notRegistered')}
          text={t(`stock.scan.${isArchived ? 'archivedHelp' : help}`)}
        />
        <Text kind="strong" center selectable numberOfLines={4}>
          {isArchived ? result.product.name : result.code}
        </Text>
      </Card>
    </Screen>
  );
}

interface Props {
  onFound: (product: PickedProduct) => void;
  onClose: () => void;
}

/** Scans until it has a registered product, and then closes. It works with no signal. */
export function ProductScanner({ onFound, onClose }: Props) {
  const t = useT();
  const lookUp = useCodeLookUp();
  const [result, setResult] = useState<CodeResult>();
  const found = result?.status === 'found' ? result.product : undefined;

  // In an effect, so that an answer which comes after the user has left does nothing.
  const finish = useEffectEvent((product: PickedProduct) => {
    onClose();
    onFound(product);
  });
  useEffect(() => {
    if (found) finish(found);
  }, [found]);

  return (
    <Cover title={t('stock.scan.title')} onClose={onClose}>
      {result && !found ? (
        <NoProduct result={result} onAgain={() => setResult(undefined)} onClose={onClose} />
      ) : (
        <CodeScanner onCode={(code) => lookUp(code).then(setResult)} onClose={onClose} />
      )}
    </Cover>
  );
}
