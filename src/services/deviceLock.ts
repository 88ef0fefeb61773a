import {
  authenticateAsync,
  getEnrolledLevelAsync,
  SecurityLevel,
} from 'expo-local-authentication';
import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';

/** 'unavailable': the phone has no way to check its owner, so the app opens. */
export type UnlockResult = 'unlocked' | 'refused' | 'unavailable';

export interface DeviceLock {
  /** Whether the phone has a passcode or biometrics set up. */
  canLock(): Promise<boolean>;
  /** Without a `cancelLabel`, iOS shows "Cancel" in every language. */
  unlock(prompt: string, cancelLabel?: string): Promise<UnlockResult>;
  /**
   * Android also blocks screenshots, and forgets this with its activity, so
   * call it whenever the app mounts.
   */
  hideInSwitcher(hidden: boolean): Promise<void>;
}

const FULL_BLUR = 1;

const canLock = async () =>
  (await getEnrolledLevelAsync()) !== SecurityLevel.NONE;

export const phoneDeviceLock: DeviceLock = {
  canLock,

  async unlock(promptMessage, cancelLabel) {
    if (!(await canLock())) return 'unavailable';
    // Android rejects while the app has no activity. Trying again works.
    const result = await authenticateAsync({
      promptMessage,
      cancelLabel,
      requireConfirmation: false,
    }).catch(() => null);
    if (result?.success) return 'unlocked';
    // No error code proves that there is no passcode: Android also answers
    // 'not_available' when the activity goes away during the prompt.
    return (await canLock()) ? 'refused' : 'unavailable';
  },

  async hideInSwitcher(hidden) {
    if (Platform.OS === 'ios') {
      return hidden
        ? enableAppSwitcherProtectionAsync(FULL_BLUR)
        : disableAppSwitcherProtectionAsync();
    }
    // The library skips a repeated request, though a new activity needs one.
    await allowScreenCaptureAsync();
    if (hidden) await preventScreenCaptureAsync();
  },
};
