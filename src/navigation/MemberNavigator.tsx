import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import {
  getFocusedRouteNameFromRoute,
  type LinkingOptions,
  NavigationContainer,
  type NavigationState,
  type NavigatorScreenParams,
  type ParamListBase,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { Fill, useIsDesk } from '@/components/kit';
import { useMember } from '@/context/MemberProvider';
import { useCatalogueUpkeep } from '@/hooks/catalogue';
import { MODULES_ROUTE } from '@/hooks/navigation';
import { useT } from '@/locales';
import { meetsAny } from '@domain/permissions';
import { documentTitle, LINK_PREFIXES, navigationTheme } from './container';
import { ModulesContext } from './modules';
import { Rail } from './Rail';
import { ROUTES } from './routes';
import { RouteView } from './RouteView';
import { TabBar } from './TabBar';

const Stack = createNativeStackNavigator();
const Tabs = createBottomTabNavigator();

const MODULES = ROUTES.filter((route) => route.module);
const PAGES = ROUTES.filter((route) => !route.module);

const paths = (routes: typeof ROUTES) =>
  Object.fromEntries(routes.map(({ name, path }) => [name, path]));

const linking: LinkingOptions<{ [MODULES_ROUTE]: NavigatorScreenParams<ParamListBase> }> = {
  prefixes: LINK_PREFIXES,
  config: {
    initialRouteName: MODULES_ROUTE,
    screens: { [MODULES_ROUTE]: { screens: paths(MODULES) }, ...paths(PAGES) },
  },
};

/** The module whose path is a prefix of the top screen's path, or else the module under the stack. */
function getCurrentModule({ routes }: NavigationState) {
  const topPath = PAGES.find(({ name }) => name === routes.at(-1)?.name)?.path;
  const parent = MODULES.find(({ path }) => topPath?.startsWith(`${path}/`));
  return parent?.name ?? getFocusedRouteNameFromRoute(routes[0]!) ?? 'home';
}

function Modules() {
  const t = useT();
  const isDesk = useIsDesk();
  return (
    <Tabs.Navigator
      backBehavior="fullHistory"
      screenOptions={{ headerShown: false }}
      tabBar={({ state }) => !isDesk && <TabBar current={state.routeNames[state.index]} />}
    >
      {MODULES.map((entry) => (
        <Tabs.Screen key={entry.name} name={entry.name} options={{ title: t(entry.title) }}>
          {({ route }) => <RouteView route={entry} params={route.params} />}
        </Tabs.Screen>
      ))}
    </Tabs.Navigator>
  );
}

export function MemberNavigator() {
  const t = useT();
  const isDesk = useIsDesk();
  const member = useMember();
  useCatalogueUpkeep();
  const modules = ROUTES.flatMap(({ name, title, needs, module }) =>
    module && (!needs || meetsAny(member, needs))
      ? [{ ...module, name, title, isTab: module.tabFor?.includes(member.role) ?? false }]
      : [],
  );

  return (
    <ModulesContext value={modules}>
      <NavigationContainer theme={navigationTheme} linking={linking} documentTitle={documentTitle}>
        <Stack.Navigator
          screenOptions={{ headerShown: false }}
          layout={({ children, state }) => (
            <Fill style={{ flexDirection: 'row' }}>
              {isDesk && <Rail current={getCurrentModule(state)} />}
              <Fill role="main">{children}</Fill>
            </Fill>
          )}
        >
          <Stack.Screen name={MODULES_ROUTE} component={Modules} />
          {PAGES.map((entry) => (
            <Stack.Screen key={entry.name} name={entry.name} options={{ title: t(entry.title) }}>
              {({ route }) => <RouteView route={entry} params={route.params} />}
            </Stack.Screen>
          ))}
        </Stack.Navigator>
      </NavigationContainer>
    </ModulesContext>
  );
}
