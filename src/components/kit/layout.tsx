import { useWindowDimensions, View, type ViewProps } from 'react-native';
import { theme } from '@/theme';

type Props = ViewProps & { gap?: number };

export const useIsDesk = () => useWindowDimensions().width >= theme.widths.desk;

export function Stack({ gap = 2, style, ...props }: Props) {
  return <View {...props} style={[{ gap: theme.space(gap) }, style]} />;
}

export function Inline({ gap = 1.5, style, ...props }: Props) {
  return (
    <Stack gap={gap} {...props} style={[{ flexDirection: 'row', alignItems: 'center' }, style]} />
  );
}

export function Fill({ gap = 0, style, ...props }: Props) {
  return <Stack gap={gap} {...props} style={[{ flex: 1, minWidth: 0 }, style]} />;
}
