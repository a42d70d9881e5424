import NativeSlider from '@react-native-community/slider';
import { theme } from '@/theme';

export interface SliderProps {
  label: string;
  /** From 0 to 1. */
  value: number;
  valueText: string;
  onChange: (value: number) => void;
}

export function Slider({ label, value, valueText, onChange }: SliderProps) {
  return (
    <NativeSlider
      accessibilityLabel={label}
      accessibilityValue={{ text: valueText }}
      value={value}
      onValueChange={onChange}
      minimumTrackTintColor={theme.colors.primary}
      maximumTrackTintColor={theme.colors.outline}
      thumbTintColor={theme.colors.primary}
      style={{ flex: 1, height: theme.target }}
    />
  );
}
