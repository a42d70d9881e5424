import type { ReactNode } from 'react';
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

/** Two columns at a desk, and one after the other on a phone. */
export function Columns({ side, children }: { side: ReactNode; children: ReactNode }) {
  const isDesk = useIsDesk();
  const column = isDesk && { flex: 1, minWidth: 0 };
  return (
    <Stack gap={isDesk ? 2 : 1.5} style={isDesk && { flexDirection: 'row' }}>
      <Stack gap={1.5} style={column}>
        {children}
      </Stack>
      <Stack gap={1.5} style={column}>
        {side}
      </Stack>
    </Stack>
  );
}
