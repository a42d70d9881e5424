import { useState } from 'react';
import {
  Button,
  Chip,
  Chips,
  Columns,
  DateField,
  Sheet,
  Stepper,
  SubmitButton,
  useForm,
} from '@/components/kit';
import { useToday } from '@/hooks/time';
import { useT } from '@/locales';
import { type Format, useFormat } from '@/locales/format';
import { cashPeriod, PERIOD_OF, spanOf, SPANS } from '@domain/cash-periods';
import type { Period } from '@domain/time';

export function periodName(format: Format, period: Period) {
  const { from, to } = period;
  const span = spanOf(period);
  if (span === 'day') return format.fullDay(from);
  if (span === 'month') return format.month(from);
  return from.slice(0, 4) === to.slice(0, 4) || span
    ? format.period(period)
    : `${format.date(from)}–${format.date(to)}`;
}

interface Props {
  period: Period;
  onChange: (period: Period) => void;
}

function CustomPeriodSheet({ period, onChange, onClose }: Props & { onClose: () => void }) {
  const t = useT();
  const form = useForm(cashPeriod, period, async (chosen) => {
    onChange(chosen);
    onClose();
  });
  return (
    <Sheet title={t('cash.period.choose')} onClose={onClose}>
      <DateField form={form} name="from" label={t('cash.period.from')} />
      <DateField form={form} name="to" label={t('cash.period.to')} />
      <SubmitButton form={form} label={t('common.show')} />
    </Sheet>
  );
}

export function PeriodPicker({ period, onChange }: Props) {
  const t = useT();
  const today = useToday();
  const label = periodName(useFormat(), period);
  const [isChoosing, setChoosing] = useState(false);
  const span = spanOf(period);
  const latestDay = period.to < today ? period.to : today;
  const choose = () => setChoosing(true);

  return (
    <Columns
      side={
        span ? (
          <Stepper
            label={label}
            atEnd={period.to >= today}
            onStep={(step) => onChange(PERIOD_OF[span](period.from, step))}
          />
        ) : (
          <Button compact look="outline" icon="calendar-outline" label={label} onPress={choose} />
        )
      }
    >
      <Chips>
        {SPANS.map((each) => (
          <Chip
            key={each}
            label={t(`cash.period.${each}`)}
            chosen={span === each}
            onPress={() => onChange(PERIOD_OF[each](latestDay))}
          />
        ))}
        <Chip label={t('cash.period.custom')} chosen={!span} onPress={choose} />
      </Chips>
      {isChoosing && (
        <CustomPeriodSheet period={period} onChange={onChange} onClose={() => setChoosing(false)} />
      )}
    </Columns>
  );
}
