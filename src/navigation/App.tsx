import { WorkSans_400Regular } from '@expo-google-fonts/work-sans/400Regular';
import { WorkSans_600SemiBold } from '@expo-google-fonts/work-sans/600SemiBold';
import { WorkSans_700Bold } from '@expo-google-fonts/work-sans/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { loadAsync } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Toasts } from '@/components/kit';
import { accessOf, MemberProvider } from '@/context/MemberProvider';
import { keepPhoneMirrored, loadPhone, usePhone } from '@/context/phone';
import { useOpenMembership } from '@/context/session';
import { startUpkeep } from '@/context/upkeep';
import { CompanyGateScreen } from '@/screens/account/CompanyGateScreen';
import { NewCompanyScreen } from '@/screens/account/NewCompanyScreen';
import { CrashScreen } from '@/screens/app/CrashScreen';
import { MissingSettingsScreen } from '@/screens/app/MissingSettingsScreen';
import { settings } from '@/settings';
import { EntryNavigator } from './EntryNavigator';
import { MemberNavigator } from './MemberNavigator';

const FONTS = { WorkSans_400Regular, WorkSans_600SemiBold, WorkSans_700Bold, ...Ionicons.font };

void SplashScreen.preventAutoHideAsync();

function Session() {
  const isSignedIn = usePhone(({ identity }) => identity !== null);
  const isCreatingCompany = usePhone(({ identity }) => identity?.creatingCompany);
  const member = useOpenMembership();
  useEffect(() => keepPhoneMirrored(), []);
  useEffect(() => startUpkeep(), []);

  if (!isSignedIn) return <EntryNavigator />;
  if (isCreatingCompany) return <NewCompanyScreen />;
  if (!member) return <CompanyGateScreen />;
  return (
    <MemberProvider key={accessOf(member)} member={member}>
      <MemberNavigator />
    </MemberProvider>
  );
}

export function App() {
  const [isReady, setReady] = useState(false);
  useEffect(() => {
    // A font that fails to load must not keep anyone from clocking in.
    void Promise.allSettled([loadAsync(FONTS), loadPhone()]).then(() => {
      setReady(true);
      SplashScreen.hide();
    });
  }, []);

  return (
    <SafeAreaProvider>
      <StatusBar style="dark" />
      <ErrorBoundary FallbackComponent={CrashScreen}>
        {isReady && (settings.supabase ? <Session /> : <MissingSettingsScreen />)}
      </ErrorBoundary>
      <Toasts />
    </SafeAreaProvider>
  );
}
