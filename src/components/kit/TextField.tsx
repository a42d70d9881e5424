import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useT } from '@/locales';
import { IconButton } from './Button';
import { type FieldProps, Labelled, useField } from './form';
import { Input, type InputProps } from './Input';

const VERBATIM = { autoCapitalize: 'none', autoCorrect: false } as const;

const KINDS = {
  name: { autoCapitalize: 'words', autoCorrect: false },
  text: { autoCapitalize: 'sentences' },
  note: {
    autoCapitalize: 'sentences',
    multiline: true,
    style: { minHeight: 96, verticalAlign: 'top' },
  },
  verbatim: VERBATIM,
  email: { ...VERBATIM, inputMode: 'email', autoComplete: 'email' },
  phone: { inputMode: 'tel' },
  digits: { inputMode: 'numeric' },
  code: { inputMode: 'numeric', autoComplete: 'one-time-code', autoFocus: true },
  password: { ...VERBATIM, autoComplete: 'current-password', secureTextEntry: true },
  newPassword: { ...VERBATIM, autoComplete: 'new-password', secureTextEntry: true },
} satisfies Record<string, InputProps>;

type Props<Values extends FieldValues> = FieldProps<Values> & { kind: keyof typeof KINDS };

export function TextField<Values extends FieldValues>({
  form,
  name,
  label,
  hint,
  kind,
}: Props<Values>) {
  const t = useT();
  const { focusRef, value, onChange, problem } = useField({ form, name });
  const [revealed, setRevealed] = useState(false);
  const { secureTextEntry: isSecret, ...preset }: InputProps = KINDS[kind];

  return (
    <Labelled label={label} hint={hint} problem={problem}>
      <Input
        {...preset}
        ref={focusRef}
        aria-label={label}
        value={value ?? ''}
        onChangeText={onChange}
        onSubmitEditing={preset.multiline ? undefined : form.submit}
        invalid={Boolean(problem)}
        secureTextEntry={isSecret && !revealed}
        trailing={
          isSecret && (
            <IconButton
              look="plain"
              icon={revealed ? 'eye-off-outline' : 'eye-outline'}
              label={t(revealed ? 'common.hide' : 'common.show')}
              onPress={() => setRevealed(!revealed)}
            />
          )
        }
      />
    </Labelled>
  );
}
