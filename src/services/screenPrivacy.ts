import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';

export type ScreenPrivacyService = {
  /** Hides the app's image in the app switcher. On Android this also blocks screenshots. */
  setProtected(isProtected: boolean): Promise<void>;
};

const MAX_BLUR_INTENSITY = 1;

export const deviceScreenPrivacy: ScreenPrivacyService = {
  setProtected(isProtected) {
    if (Platform.OS === 'android') {
      return isProtected
        ? ScreenCapture.preventScreenCaptureAsync()
        : ScreenCapture.allowScreenCaptureAsync();
    }
    return isProtected
      ? ScreenCapture.enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY)
      : ScreenCapture.disableAppSwitcherProtectionAsync();
  },
};
