import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

type Props = Omit<PressableProps, 'style'> & { style?: StyleProp<ViewStyle> };

/** Anything that can be tapped. It shows that it is pressed, or that it cannot be. */
export function Touch({ style, ...props }: Props) {
  return (
    <Pressable
      role="button"
      {...props}
      style={({ pressed, hovered }) => [
        style,
        // A lower opacity would take hint text below a contrast ratio of 4.5.
        hovered && { opacity: 0.93 },
        pressed && { opacity: 0.6 },
        props.disabled && !props['aria-busy'] && { opacity: 0.35 },
      ]}
    />
  );
}
