import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  Chip,
  Fill,
  Inline,
  Logo,
  PlacementContext,
  Screen,
  Stack,
  Text,
  useIsDesk,
} from '@/components/kit';
import { chooseLanguage } from '@/hooks/account';
import { type Language, LANGUAGES, useLanguage, useT } from '@/locales';
import { theme } from '@/theme';
import { EntryArt } from './EntryArt';

export type EntryRoutes = {
  signIn: undefined;
  register: undefined;
  code: { email: string; purpose: 'sign-in' | 'register' };
};

export type EntryProps<Name extends keyof EntryRoutes> = NativeStackScreenProps<EntryRoutes, Name>;

function LanguageSwitch() {
  const current = useLanguage();
  return (
    <Inline gap={0.5}>
      {(Object.keys(LANGUAGES) as Language[]).map((language) => (
        <Chip
          key={language}
          label={language.toUpperCase()}
          chosen={language === current}
          onPress={() => chooseLanguage(language)}
        />
      ))}
    </Inline>
  );
}

interface Props {
  title: string;
  text?: string;
  back?: () => void;
  /** Shows what Regu is, on a phone too. */
  welcome?: boolean;
  footer?: ReactNode;
  children?: ReactNode;
}

/** The frame of every screen that comes before a company is open. */
export function EntryLayout({ title, text, back, welcome, footer, children }: Props) {
  const t = useT();
  const isDesk = useIsDesk();
  return (
    <Fill role="main" style={styles.page}>
      {isDesk && (
        <Fill style={[styles.brand, styles.side]}>
          <Logo size={40} color="onPrimary" />
          <View style={styles.art}>
            <EntryArt width={340} />
          </View>
          <Text kind="figure" color="onPrimary">
            {t('account.tagline')}
          </Text>
        </Fill>
      )}
      <PlacementContext value={{ back }}>
        <Screen
          title={isDesk ? null : <Logo />}
          actions={<LanguageSwitch />}
          width="form"
          footer={footer}
        >
          {welcome && !isDesk && (
            <Inline style={styles.brand}>
              <Fill>
                <Text kind="strong" color="onPrimary">
                  {t('account.tagline')}
                </Text>
              </Fill>
              <EntryArt width={110} />
            </Inline>
          )}
          <Stack gap={0.5} style={[styles.heading, isDesk && styles.lowered]}>
            <Text kind="title" role="heading">
              {title}
            </Text>
            {text && <Text>{text}</Text>}
          </Stack>
          {children}
        </Screen>
      </PlacementContext>
    </Fill>
  );
}

const styles = StyleSheet.create({
  page: { flexDirection: 'row', backgroundColor: theme.colors.page },
  brand: {
    paddingHorizontal: theme.space(3),
    paddingVertical: theme.space(1.5),
    borderRadius: theme.radius.feature,
    backgroundColor: theme.colors.primary,
  },
  side: {
    maxWidth: 560,
    margin: theme.space(2),
    paddingHorizontal: theme.space(5),
    paddingVertical: theme.space(5),
  },
  art: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  heading: { paddingHorizontal: theme.space(1), paddingTop: theme.space(0.5) },
  lowered: { paddingTop: theme.space(7) },
});
