import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import {
  Chip,
  DateField,
  Inline,
  Sheet,
  Stack,
  Stepper,
  SubmitButton,
  Text,
  useForm,
} from '@/components/kit';
import { FieldPair } from '@/components/kit/FieldPair';
import { useSavePeriod } from '@/hooks/payroll';
import { useToday } from '@/hooks/time';
import { useT } from '@/locales';
import { useFormat } from '@/locales/format';
import {
  payPeriodForm,
  periodAfter,
  periodAround,
  periodFrom,
  type Rhythm,
  rhythmOf,
  RHYTHMS,
} from '@domain/pay-periods';
import type { Period } from '@domain/time';

interface Props {
  /** The draft whose dates are changed. Without it, a period is started. */
  draft?: Period & { id: string };
  /** The company's latest period, which a new one follows. */
  after?: Period;
  onSaved?: (periodId: string) => void;
  onClose: () => void;
}

export function PeriodSheet({ draft, after, onSaved, onClose }: Props) {
  const t = useT();
  const format = useFormat();
  const today = useToday();
  const save = useSavePeriod(draft?.id);
  const known = draft ?? (after && periodAfter(after));
  const first = known ?? periodAround(today, 'week');
  const [rhythm, setRhythm] = useState(rhythmOf(first));

  const form = useForm(payPeriodForm, { from: first.from, to: first.to }, async (period) => {
    const periodId = await save(period);
    onClose();
    onSaved?.(periodId);
  });
  const [from, to] = useWatch({ control: form.control, name: ['from', 'to'] });

  function show(period: Period) {
    form.setError(undefined);
    form.fields.reset(period);
  }

  function choose(chosen: Rhythm) {
    setRhythm(chosen);
    if (chosen !== 'custom')
      show(known ? periodFrom(known.from, chosen) : periodAround(today, chosen));
  }

  return (
    <Sheet title={t(draft ? 'payroll.changeDates' : 'payroll.start')} onClose={onClose}>
      <Inline gap={1} style={{ flexWrap: 'wrap', rowGap: 0 }}>
        {RHYTHMS.map((each) => (
          <Chip
            key={each}
            label={t(`payroll.rhythms.${each}`)}
            chosen={each === rhythm}
            onPress={() => choose(each)}
          />
        ))}
      </Inline>
      {rhythm === 'custom' ? (
        <FieldPair>
          <DateField form={form} name="from" label={t('payroll.firstDay')} />
          <DateField form={form} name="to" label={t('payroll.lastDay')} />
        </FieldPair>
      ) : (
        <Stack gap={1}>
          <Stepper
            label={format.period({ from, to })}
            onStep={(step) => show(periodFrom(from, rhythm, step))}
          />
          <Text kind="hint" center>
            {t('payroll.endsOn', { day: format.longDay(to) })}
          </Text>
        </Stack>
      )}
      <SubmitButton form={form} label={t(draft ? 'common.save' : 'payroll.preview')} />
    </Sheet>
  );
}
