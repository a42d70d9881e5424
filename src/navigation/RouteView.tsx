import { useIsFocused } from '@react-navigation/native';
import { type ComponentType, use } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { Platform } from 'react-native';
import { Empty, Fill, PlacementContext, Screen, useIsDesk } from '@/components/kit';
import { useMember } from '@/context/MemberProvider';
import { useGoBack, useOpen } from '@/hooks/navigation';
import { useT } from '@/locales';
import { CrashScreen } from '@/screens/app/CrashScreen';
import { meetsAny } from '@domain/permissions';
import { ModulesContext } from './modules';
import type { Route } from './routes/route';

/** What every screen stands in: its way back, its permission check, and a net for crashes. */
export function RouteView({ route, params }: { route: Route & { name: string }; params?: object }) {
  const t = useT();
  const member = useMember();
  const isDesk = useIsDesk();
  const open = useOpen();
  const goBack = useGoBack();
  const isTab = use(ModulesContext).some((module) => module.name === route.name && module.isTab);
  // A browser would let the keyboard reach a tab that lies behind the open one.
  const isHidden = !useIsFocused() && Platform.OS === 'web';

  const placement = route.module
    ? { aboveTabs: !isDesk, back: isDesk || isTab ? undefined : () => open('more') }
    : { back: goBack };
  const Content = route.screen as ComponentType<object>;

  return (
    <PlacementContext value={placement}>
      <Fill style={isHidden && { display: 'none' }}>
        <ErrorBoundary FallbackComponent={CrashScreen}>
          {!route.needs || meetsAny(member, route.needs) ? (
            <Content key={JSON.stringify(params)} {...params} />
          ) : (
            <Screen title={t(route.title)}>
              <Empty
                icon="lock-closed-outline"
                title={t('common.noAccess')}
                text={t('common.refusals.forbidden')}
              />
            </Screen>
          )}
        </ErrorBoundary>
      </Fill>
    </PlacementContext>
  );
}
