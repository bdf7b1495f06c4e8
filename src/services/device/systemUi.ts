import { hide } from 'expo-splash-screen';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';
import type { SystemUi } from '../services';

export const deviceSystemUi: SystemUi = {
  setAppearance(appearance) {
    Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance);
  },
  setBackgroundColor(color) {
    void setBackgroundColorAsync(color);
  },
  hideSplashScreen: hide,
};
