import { Fragment, type ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { View } from 'react-native';
import { type FieldProps, Labelled, useField } from './form';
import { Divider, Row } from './Row';
import { Sheet } from './Sheet';

export interface Choice<Value extends string = string> {
  value: Value;
  label: string;
  detail?: string;
}

interface ChoicesProps<Value extends string> {
  label: string;
  choices: Choice<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

function Choices<Value extends string>({ label, choices, value, onChange }: ChoicesProps<Value>) {
  return (
    <View role="radiogroup" aria-label={label}>
      {choices.map((choice, index) => (
        <Fragment key={choice.value}>
          {index > 0 && <Divider />}
          <Row
            title={choice.label}
            detail={choice.detail}
            chosen={choice.value === value}
            onPress={() => onChange(choice.value)}
          />
        </Fragment>
      ))}
    </View>
  );
}

/** A few choices, all in view. */
export function ChoiceField<Values extends FieldValues>({
  label,
  hint,
  choices,
  ...field
}: FieldProps<Values> & { choices: Choice[] }) {
  const { value, onChange, problem } = useField(field);
  return (
    <Labelled label={label} hint={hint} problem={problem}>
      <Choices<string> label={label} choices={choices} value={value} onChange={onChange} />
    </Labelled>
  );
}

export function ChoiceSheet<Value extends string>({
  onChange,
  onClose,
  children,
  ...choices
}: ChoicesProps<Value> & { onClose: () => void; children?: ReactNode }) {
  const choose = (value: Value) => {
    onClose();
    onChange(value);
  };
  return (
    <Sheet title={choices.label} onClose={onClose}>
      <Choices {...choices} onChange={choose} />
      {children}
    </Sheet>
  );
}
