import { theme } from '@/theme';
import type { SliderProps } from './Slider';

// The browser's own slider, because the library's cannot be moved with a keyboard.
export function Slider({ label, value, valueText, onChange }: SliderProps) {
  return (
    <input
      type="range"
      aria-label={label}
      aria-valuetext={valueText}
      min={0}
      max={1}
      step={0.002}
      value={value}
      onChange={(event) => onChange(event.target.valueAsNumber)}
      style={{
        flex: 1,
        minWidth: 0,
        height: theme.target,
        margin: 0,
        accentColor: theme.colors.primary,
      }}
    />
  );
}
