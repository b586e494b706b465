import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { FONT_ASSETS } from './src/constants/fonts';
import { colors } from './src/constants/theme';
import { PlatformContext } from './src/hooks/usePlatform';
import { useServiceLoader } from './src/hooks/useServiceLoader';
import { RunningApp } from './src/navigation/RunningApp';
import type { PlatformAdapters } from './src/platform/adapters';
import { StartupErrorScreen } from './src/screens/startup/StartupErrorScreen';
import type { Services } from './src/services/createServices';

interface AppProps {
  platform: PlatformAdapters;
  loadServices: () => Promise<Services>;
  /** Called once the first screen can show. */
  onReady?: () => void;
}

export function App({ platform, loadServices, onReady }: AppProps) {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const { result, retryLoading } = useServiceLoader(loadServices);
  const isReady = (areFontsLoaded || fontError !== null) && result !== null;

  useEffect(() => {
    if (isReady) onReady?.();
  }, [isReady, onReady]);

  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: colors.screen }}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <PlatformContext value={platform}>
            <StatusBar style="light" />
            {isReady &&
              ('services' in result ? (
                <RunningApp services={result.services} />
              ) : (
                <StartupErrorScreen error={result.error} onRetry={retryLoading} />
              ))}
          </PlatformContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
