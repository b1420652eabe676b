import { DarkTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { backupScreens, ImportBackupScreen } from '@/features/backup';
import { flexScreens } from '@/features/flex';
import { foodScreens } from '@/features/food';
import { historyImportScreens } from '@/features/history-import';
import { OnboardingScreen } from '@/features/onboarding';
import { ProgressPrefetcher, progressScreens } from '@/features/progress';
import { ReviewGenerator, reviewScreens } from '@/features/review';
import { settingsScreens } from '@/features/settings';
import { trainingScreens } from '@/features/training';
import { useProfile } from '@/shared/hooks/useProfile';
import { ROUTES } from '@/shared/routes';
import { colors } from '@/shared/theme';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator();

const NAVIGATION_THEME = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: colors.page, card: colors.card },
};

const ONBOARDING_SCREENS = {
  [ROUTES.onboarding]: OnboardingScreen,
  [ROUTES.importBackup]: ImportBackupScreen,
};

const MAIN_SCREENS = {
  [ROUTES.tabs]: TabNavigator,
  ...foodScreens,
  ...trainingScreens,
  ...progressScreens,
  ...flexScreens,
  ...reviewScreens,
  ...settingsScreens,
  ...backupScreens,
  ...historyImportScreens,
};

const SCREEN_OPTIONS = {
  // iOS 26 swipes back from anywhere, which would take over a drag across the chart.
  [ROUTES.exerciseDetail]: { fullScreenGestureEnabled: false },
};

export function RootNavigator() {
  const hasProfile = useProfile() !== null;
  const screens = hasProfile ? MAIN_SCREENS : ONBOARDING_SCREENS;
  return (
    // The key discards the navigation history when a profile is created or deleted.
    <NavigationContainer
      key={hasProfile ? 'main' : 'onboarding'}
      theme={NAVIGATION_THEME}
      documentTitle={{ enabled: false }}
    >
      {hasProfile && <ReviewGenerator />}
      {hasProfile && <ProgressPrefetcher />}
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {Object.entries(screens).map(([name, component]) => (
          <Stack.Screen
            key={name}
            name={name}
            component={component}
            options={SCREEN_OPTIONS[name]}
          />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
