import { Card, Logo, Screen, Text } from '@/components/kit';
import { useT } from '@/locales';
import { REQUIRED_SETTINGS } from '@/settings';

export function MissingSettingsScreen() {
  const t = useT();
  return (
    <Screen title={<Logo />} width="form">
      <Card feature gap={1.5}>
        <Text kind="heading" role="heading">
          {t('app.noSettings')}
        </Text>
        <Text>{t('app.noSettingsHelp')}</Text>
        {REQUIRED_SETTINGS.map((name) => (
          <Text key={name} kind="tag" selectable>
            {name}
          </Text>
        ))}
      </Card>
    </Screen>
  );
}
