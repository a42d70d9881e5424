import { useEffect, useEffectEvent, useState } from 'react';
import { z } from 'zod';
import { Screen, Spinner, SubmitButton, TextField, useForm } from '@/components/kit';
import { buzz } from '@/device/haptics';
import { useT } from '@/locales';
import { printableCode } from '@domain/catalogue';
import { codeField } from '@domain/stock';
import { Viewfinder } from './Viewfinder';

const typedCode = z.object({ code: codeField.min(1, 'required') });

interface Props {
  onCode: (code: string) => unknown;
  onClose: () => void;
}

/** Gives one code, from the camera or typed, and then waits to be taken away. Put it in a Cover. */
export function CodeScanner({ onCode, onClose }: Props) {
  const t = useT();
  const [code, setCode] = useState('');
  const keepFirst = (seen: string) => setCode((first) => first || printableCode(seen));
  const form = useForm(typedCode, { code: '' }, async (typed) => keepFirst(typed.code));

  const report = useEffectEvent(onCode);
  useEffect(() => {
    if (!code) return;
    buzz();
    report(code);
  }, [code]);

  return (
    <Screen
      title={t('stock.scan.title')}
      width="form"
      footer={
        !code && (
          <>
            <TextField form={form} name="code" kind="verbatim" label={t('stock.scan.type')} />
            <SubmitButton form={form} look="outline" label={t('stock.scan.useCode')} />
          </>
        )
      }
    >
      {code ? <Spinner /> : <Viewfinder onSeen={keepFirst} onLeave={onClose} />}
    </Screen>
  );
}
