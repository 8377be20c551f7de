import type * as ExpoScreenCapture from 'expo-screen-capture';

export interface ScreenCapture {
  /** Blanks the app in Android's app switcher, which also blocks screenshots. No effect on iOS. */
  setBlocked(isBlocked: boolean): Promise<void>;
}

/** Android takes its app-switcher snapshot before JavaScript can draw a cover; iOS allows time. */
export function createScreenCapture(
  library: typeof ExpoScreenCapture,
  operatingSystem: string,
): ScreenCapture {
  return {
    async setBlocked(isBlocked) {
      if (operatingSystem !== 'android') return;
      await (isBlocked ? library.preventScreenCaptureAsync() : library.allowScreenCaptureAsync());
    },
  };
}
