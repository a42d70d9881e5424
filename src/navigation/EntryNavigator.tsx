import { type LinkingOptions, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { CodeScreen } from '@/screens/account/CodeScreen';
import type { EntryRoutes } from '@/screens/account/EntryLayout';
import { RegisterScreen } from '@/screens/account/RegisterScreen';
import { SignInScreen } from '@/screens/account/SignInScreen';
import { documentTitle, LINK_PREFIXES, navigationTheme } from './container';

const Stack = createNativeStackNavigator<EntryRoutes>();

const linking: LinkingOptions<EntryRoutes> = {
  prefixes: LINK_PREFIXES,
  config: {
    initialRouteName: 'signIn',
    screens: { signIn: 'sign-in', register: 'register', code: 'code/:purpose' },
  },
};

export function EntryNavigator() {
  return (
    <NavigationContainer theme={navigationTheme} linking={linking} documentTitle={documentTitle}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="signIn" component={SignInScreen} />
        <Stack.Screen name="register" component={RegisterScreen} />
        <Stack.Screen name="code" component={CodeScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
