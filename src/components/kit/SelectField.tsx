import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useT } from '@/locales';
import { ChoiceCover } from './ChoiceCover';
import type { Choice } from './Choices';
import { type FieldProps, Labelled, useField } from './form';
import { Opener } from './Opener';

const MOST_NAMED = 2;

/** People, projects or products, with search. A field that holds an array takes several. */
export function SelectField<Values extends FieldValues>({
  label,
  hint,
  choices,
  ...field
}: FieldProps<Values> & { choices: Choice[] }) {
  const t = useT();
  const { value, onChange, problem } = useField(field);
  const [isOpen, setOpen] = useState(false);
  const several = Array.isArray(value);
  const chosen: string[] = several ? value : [value];
  const names = choices
    .filter((choice) => chosen.includes(choice.value))
    .map((choice) => choice.label);

  return (
    <Labelled label={label} hint={hint} problem={problem}>
      <Opener
        label={label}
        text={
          names.length > MOST_NAMED
            ? t('common.numberChosen', { number: names.length })
            : names.join(', ') || t('common.choose')
        }
        icon="chevron-down"
        isBlank={names.length === 0}
        invalid={Boolean(problem)}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <ChoiceCover
          label={label}
          choices={choices}
          chosen={chosen}
          several={several}
          onChange={(values) => onChange(several ? values : values[0])}
          onClose={() => setOpen(false)}
        />
      )}
    </Labelled>
  );
}
