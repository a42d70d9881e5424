import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { format as write } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import { Platform } from 'react-native';
import { useLanguage, useT } from '@/locales';
import { useFormat } from '@/locales/format';
import { dayOf } from '@domain/time';
import { Button } from './Button';
import { Opener } from './Opener';
import { Sheet } from './Sheet';

export interface DateInputProps {
  mode: 'date' | 'time';
  label: string;
  /** YYYY-MM-DD, HH:MM, or empty. */
  value: string;
  /** The value as the app writes it. */
  text: string;
  invalid: boolean;
  onChange: (value: string) => void;
}

export function DateInput({ mode, label, value, text, invalid, onChange }: DateInputProps) {
  const t = useT();
  const format = useFormat();
  const language = useLanguage();
  const [isOpen, setOpen] = useState(false);

  // The picker works in the phone's timezone, so the value goes in and out as that wall clock.
  const asDate = (text: string) => parseISO(mode === 'date' ? text : `2000-01-01T${text}`);
  const onValueChange = (_: unknown, date: Date) =>
    onChange(write(date, mode === 'date' ? 'yyyy-MM-dd' : 'HH:mm'));

  function open() {
    const start = value || (mode === 'date' ? dayOf(Date.now(), format.zone) : '08:00');
    if (Platform.OS === 'android') {
      return DateTimePickerAndroid.open({
        mode,
        is24Hour: true,
        value: asDate(start),
        onValueChange,
      });
    }
    onChange(start);
    setOpen(!isOpen);
  }

  return (
    <>
      <Opener
        label={label}
        text={text}
        icon={mode === 'date' ? 'calendar-outline' : 'time-outline'}
        isBlank={!value}
        invalid={invalid}
        onPress={open}
      />
      {isOpen && value !== '' && (
        <Sheet title={label} onClose={() => setOpen(false)}>
          <DateTimePicker
            mode={mode}
            display="spinner"
            locale={language}
            themeVariant="light"
            value={asDate(value)}
            onValueChange={onValueChange}
          />
          <Button label={t('common.done')} onPress={() => setOpen(false)} />
        </Sheet>
      )}
    </>
  );
}
