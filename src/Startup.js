import { useFonts } from 'expo-font';
import { hide as hideSplashScreen, preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect } from 'react';
import { useInitializeDatabaseQuery } from '@/api/database';
import { useGetProfileQuery } from '@/api/profile';
import { RootNavigator } from '@/navigation/RootNavigator';
import { FailureScreen } from '@/shared/components/FailureScreen';
import { useClockSync } from '@/shared/hooks/useClockSync';
import { ProfileContext } from '@/shared/hooks/useProfile';
import { useToastLifetime } from '@/shared/hooks/useToastLifetime';
import { fontAssets } from '@/shared/theme';

preventAutoHideAsync();

// A component of its own, so that a toast does not re-render the navigator.
function BackgroundTasks() {
  useClockSync();
  useToastLifetime();
  return null;
}

/** Keeps the splash screen up until the fonts, the database and the profile are ready. */
export function Startup() {
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const databaseQuery = useInitializeDatabaseQuery();
  const profileQuery = useGetProfileQuery(undefined, { skip: databaseQuery.data === undefined });
  const failedQuery = [databaseQuery, profileQuery].find((query) => query.isError);
  const areFontsSettled = areFontsLoaded || Boolean(fontError);
  // Unlike `data`, `currentData` is dropped when an import or a deletion resets the query cache.
  const profile = profileQuery.currentData;
  const isReady = areFontsSettled && (Boolean(failedQuery) || profile !== undefined);

  useEffect(() => {
    if (isReady) {
      hideSplashScreen();
    }
  }, [isReady]);

  if (!isReady) {
    return null;
  }
  if (failedQuery) {
    const { userMessage, detail } = failedQuery.error;
    return (
      <FailureScreen
        title="Couldn’t open your data"
        message={
          userMessage ??
          'Nothing has been deleted. If your phone is low on storage, free some space and try again.'
        }
        detail={userMessage ? null : detail}
        onRetry={failedQuery.refetch}
      />
    );
  }
  return (
    <ProfileContext value={profile}>
      <BackgroundTasks />
      <RootNavigator />
    </ProfileContext>
  );
}
