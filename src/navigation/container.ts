import { DefaultTheme, type Theme } from '@react-navigation/native';
import { theme } from '@/theme';

export const LINK_PREFIXES = ['regu://'];

export const navigationTheme: Theme = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, background: theme.colors.page, primary: theme.colors.primary },
};

export const documentTitle = {
  formatter: (options?: { title?: string }) =>
    options?.title ? `${options.title} · Regu` : 'Regu',
};
