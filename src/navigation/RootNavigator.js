import { DarkTheme, NavigationContainer } from '@react-navigation/native';
import { NewPasswordScreen, useAuthState } from '../features/auth';
import { routes as authRoutes } from '../features/auth/routes';
import { InviteLinkListener } from '../features/coaching';
import { OnboardingScreen } from '../features/onboarding';
import { useProfileQuery } from '../features/profile';
import { HealthRationaleLink } from '../features/readiness';
import { SheetHost, ToastHost } from '../shared/components';
import { colors } from '../shared/theme';
import { useSyncStatus } from '../sync';
import { BackgroundTasks } from './BackgroundTasks';
import { FirstSyncScreen } from './FirstSyncScreen';
import { MAIN_ROUTES } from './mainRoutes';
import { StackNavigator } from './StackNavigator';
import { useLaunchRecords } from './useLaunchRecords';

const NAVIGATION_THEME = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: colors.background },
};
const DOCUMENT_TITLE = { enabled: false };

function SignedInContent() {
  const shouldOfferPassword = useAuthState((state) => state.shouldOfferPassword);
  const hasDownloadedHistory = useSyncStatus((status) => status.hasDownloadedHistory);
  const { data: profile, isPending } = useProfileQuery();
  const launchRecords = useLaunchRecords();

  if (shouldOfferPassword) return <NewPasswordScreen />;
  if (!hasDownloadedHistory) return <FirstSyncScreen />;
  if (isPending || launchRecords.isPending) return null;
  if (!profile) return <OnboardingScreen />;
  return (
    <>
      <StackNavigator routes={MAIN_ROUTES} />
      <BackgroundTasks />
    </>
  );
}

export function RootNavigator() {
  const isSignedIn = useAuthState((state) => state.connection !== null);
  return (
    <NavigationContainer theme={NAVIGATION_THEME} documentTitle={DOCUMENT_TITLE}>
      <SheetHost>
        {isSignedIn ? <SignedInContent /> : <StackNavigator routes={authRoutes} />}
        <HealthRationaleLink />
        <InviteLinkListener />
      </SheetHost>
      <ToastHost />
    </NavigationContainer>
  );
}
