import { QueryClientProvider } from '@tanstack/react-query';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import * as SystemUI from 'expo-system-ui';
import { useEffect, useState } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { queryClient } from './src/api/queryClient';
import { CrashBoundary } from './src/components/layout/CrashBoundary';
import { PhoneColumn } from './src/components/layout/PhoneColumn';
import { PhotoRequests } from './src/components/photos/PhotoRequests';
import { ExtraOverlayContext, Overlays } from './src/components/ui/Overlays';
import { RootNavigation } from './src/navigation';
import { reportCrash } from './src/services/crashReports';
import { restoreSession } from './src/state/session';
import { useThemeChoice } from './src/state/themeChoice';
import { useTheme } from './src/theme';

SplashScreen.preventAutoHideAsync();

const photoRequests = <PhotoRequests />;

function useRestored() {
  const [restored, setRestored] = useState(false);
  useEffect(() => {
    Promise.all([useThemeChoice.persist.rehydrate(), restoreSession()])
      // Unreadable storage leads to the sign-in screen, not to an endless splash.
      .catch(reportCrash)
      .then(() => {
        setRestored(true);
        SplashScreen.hide();
      });
  }, []);
  return restored;
}

export default function App() {
  const restored = useRestored();
  const { dark, colors } = useTheme();

  useEffect(() => {
    SystemUI.setBackgroundColorAsync(colors.page);
  }, [colors]);

  if (!restored) return null;
  return (
    <SafeAreaProvider>
      <QueryClientProvider client={queryClient}>
        <ExtraOverlayContext value={photoRequests}>
          <StatusBar style={dark ? 'light' : 'dark'} />
          <PhoneColumn>
            <CrashBoundary>
              <RootNavigation />
            </CrashBoundary>
          </PhoneColumn>
          <Overlays />
        </ExtraOverlayContext>
      </QueryClientProvider>
    </SafeAreaProvider>
  );
}
