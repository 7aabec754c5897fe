import '../global.css';

import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { useFonts } from 'expo-font';
import { ExpoRoot } from 'expo-router';
import { hide as hideSplashScreen, preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { ThemeScope } from '@/components/ThemeScope';
import { ServicesContext } from '@/hooks/use-services';
import { useStartup } from '@/hooks/use-startup';
import { StartupFailureScreen } from '@/screens/failure/FailureScreen';
import type { Services } from '@/services/services';

import { routeContext } from './route-context';

const FONTS = { Inter_400Regular, Inter_500Medium, Inter_600SemiBold, ...MaterialCommunityIcons.font };

void preventAutoHideAsync();

interface RootProps {
  services: Services;
}

export const Root = ({ services }: RootProps): ReactElement | null => {
  const startup = useStartup(services);
  // The system font is used when a font fails to load.
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const isLoading = startup.status === 'loading' || !(areFontsLoaded || fontError);

  useEffect(() => {
    if (!isLoading) hideSplashScreen();
  }, [isLoading]);

  if (isLoading) return null;
  return (
    <GestureHandlerRootView>
      <ServicesContext value={services}>
        <ThemeScope>
          {startup.status === 'failed' ? (
            <StartupFailureScreen error={startup.error} onRetry={startup.retry} />
          ) : (
            <ExpoRoot context={routeContext} />
          )}
          <StatusBar style="light" />
        </ThemeScope>
      </ServicesContext>
    </GestureHandlerRootView>
  );
};
