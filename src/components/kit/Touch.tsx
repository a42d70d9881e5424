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
        hovered && { opacity: 0.85 },
        pressed && { opacity: 0.6 },
        props.disabled && !props['aria-busy'] && { opacity: 0.35 },
      ]}
    />
  );
}
