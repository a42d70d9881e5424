import { useEffect } from 'react';
import { View } from 'react-native';
import { z } from 'zod';
import {
  Button,
  Card,
  ChoiceField,
  DateField,
  MoneyField,
  QuantityField,
  SelectField,
  SubmitButton,
  Text,
  TextField,
  useForm,
} from '@/components/kit';
import type { Form as FormState } from '@/components/kit/form';
import { useUnloadWarning } from '@/components/kit/unload';
import type { Send } from '@/hooks/assistant';
import { useT } from '@/locales';
import { type Format, useFormat } from '@/locales/format';
import { quantityField, rupiahField, rupiahText } from '@domain/amounts';
import type { Field, Form } from '@domain/assistant/reply';
import { day, requiredText } from '@domain/fields';

/** With more options than this, a choice opens a list with search. */
const MOST_IN_VIEW = 4;
const LONGEST_SUMMARY = 300;

const RULES: Record<Field['type'], z.ZodType> = {
  text: requiredText,
  rupiah: rupiahField,
  quantity: quantityField,
  day,
  choice: z.string().min(1, 'chooseOne'),
};

/** Checks a value as the ordinary forms do, and leaves it as it was typed. */
const schemaOf = ({ type, required }: Field) =>
  z
    .string()
    .trim()
    .superRefine((value, context) => {
      const problem = (required || value) && RULES[type].safeParse(value).error?.issues[0];
      if (problem) context.addIssue(problem.message);
    });

function describeValue(field: Field, value: string, format: Format) {
  if (field.type === 'choice') return field.options.find((each) => each.value === value)?.label;
  if (field.type === 'rupiah') return rupiahText(rupiahField.parse(value));
  return field.type === 'day' ? format.date(value) : value;
}

function ReplyField({ field, form }: { field: Field; form: FormState<Record<string, string>> }) {
  const t = useT();
  const label = field.required ? field.label : t('assistant.form.optional', { label: field.label });
  const props = { form, label, name: field.name };

  switch (field.type) {
    case 'text':
      return <TextField {...props} kind="text" />;
    case 'rupiah':
      return <MoneyField {...props} />;
    case 'quantity':
      return <QuantityField {...props} />;
    case 'day':
      return <DateField {...props} optional={!field.required} />;
    case 'choice': {
      const none = field.required ? [] : [{ value: '', label: t('assistant.form.none') }];
      const choices = [...none, ...field.options];
      const Chooser = choices.length > MOST_IN_VIEW ? SelectField : ChoiceField;
      return <Chooser {...props} choices={choices} />;
    }
  }
}

interface Props {
  form: Form;
  onSend: Send;
  onEdit: () => void;
  onClose: () => void;
}

/** Submitting it saves nothing: the reply holds a draft. */
export function ReplyForm({ form: { title, fields, call }, onSend, onEdit, onClose }: Props) {
  const t = useT();
  const format = useFormat();
  const byName = <T,>(pick: (field: Field) => T) =>
    Object.fromEntries(fields.map((field) => [field.name, pick(field)]));

  const form = useForm(
    z.object(byName(schemaOf)),
    byName(({ value }) => value),
    async (values) => {
      const said = fields.flatMap((field) => {
        const value = values[field.name];
        return (value && describeValue(field, value, format)) || [];
      });
      const text = [...`${title}: ${said.join(' · ')}`].slice(0, LONGEST_SUMMARY).join('');
      await onSend({ text, call: { ...call, args: { ...call.args, ...values } } });
      onClose();
    },
  );
  useUnloadWarning(form.unsaved);
  useEffect(() => {
    if (form.unsaved) onEdit();
  }, [form.unsaved, onEdit]);

  return (
    <Card role="form" aria-label={title}>
      <Text kind="strong" role="heading" aria-level={3}>
        {title}
      </Text>
      {fields.map((field) => (
        <ReplyField key={field.name} field={field} form={form} />
      ))}
      <View>
        <SubmitButton compact form={form} label={t('assistant.form.submit')} />
        <Button compact look="plain" label={t('common.cancel')} onPress={onClose} />
      </View>
    </Card>
  );
}
