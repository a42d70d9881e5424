import { Picker } from '@react-native-picker/picker';
import type { FieldValues } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { theme } from '@/theme';
import type { Choice } from './Choices';
import { type FieldProps, Labelled, useField } from './form';
import { inputStyles } from './Input';

/** One of many choices, in the platform's own picker. */
export function PickerField<Values extends FieldValues>({
  label,
  hint,
  choices,
  ...field
}: FieldProps<Values> & { choices: Choice[] }) {
  const { value, onChange, problem } = useField(field);
  return (
    <Labelled label={label} hint={hint} problem={problem}>
      <View style={[inputStyles.box, styles.box, problem !== undefined && inputStyles.invalid]}>
        <Picker<string>
          accessibilityLabel={label}
          selectedValue={value}
          onValueChange={(chosen) => onChange(chosen)}
          style={styles.picker}
          itemStyle={theme.type.body}
        >
          {choices.map((choice) => (
            <Picker.Item key={choice.value} value={choice.value} label={choice.label} />
          ))}
        </Picker>
      </View>
    </Labelled>
  );
}

const styles = StyleSheet.create({
  box: { paddingLeft: theme.space(1.5), paddingRight: theme.space(1.5) },
  picker: {
    ...theme.type.body,
    minHeight: theme.target,
    borderWidth: 0,
    color: theme.colors.heading,
    backgroundColor: 'transparent',
  },
});
