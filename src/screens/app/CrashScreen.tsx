import type { FallbackProps } from 'react-error-boundary';
import { Empty, Logo, Screen } from '@/components/kit';
import { useT } from '@/locales';

export function CrashScreen({ resetErrorBoundary }: FallbackProps) {
  const t = useT();
  return (
    <Screen title={<Logo />}>
      <Empty
        icon="construct-outline"
        title={t('app.crashed')}
        text={t('app.crashedHelp')}
        action={{ label: t('common.retry'), onPress: resetErrorBoundary }}
      />
    </Screen>
  );
}
