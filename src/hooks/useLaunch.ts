import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { useFonts } from 'expo-font';
import { useEffect, useState } from 'react';
import type { AppRuntime } from '../services/appState';
import { launchApp } from '../services/launchApp';
import type { Services } from '../services/services';
import { FONT_FAMILIES } from '../utils/theme';

const FONT_SOURCES = {
  [FONT_FAMILIES.regular]: Inter_400Regular,
  [FONT_FAMILIES.semibold]: Inter_600SemiBold,
  [FONT_FAMILIES.bold]: Inter_700Bold,
};

type LaunchState =
  { status: 'loading' } | { status: 'failed' } | { status: 'ready'; runtime: AppRuntime };

/** Loads the fonts and the stored state, and hides the splash screen once both have settled. */
export function useLaunch(services: Services): { launch: LaunchState; retryLaunch: () => void } {
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  const [launch, setLaunch] = useState<LaunchState>({ status: 'loading' });
  const isLaunching = launch.status === 'loading';
  const isSettled = !isLaunching && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    if (!isLaunching) return;
    launchApp(services).then(
      (runtime) => setLaunch({ status: 'ready', runtime }),
      () => setLaunch({ status: 'failed' }),
    );
  }, [isLaunching, services]);

  useEffect(() => {
    if (isSettled) services.systemUi.hideSplashScreen();
  }, [isSettled, services]);

  return {
    launch: isSettled ? launch : { status: 'loading' },
    retryLaunch: () => setLaunch({ status: 'loading' }),
  };
}
