import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';
import type { DeviceAuthenticator } from './AppServices';

const FULL_BLUR = 1;

export const phoneDeviceAuthenticator: DeviceAuthenticator = {
  async authenticateUser(promptMessage) {
    if ((await getEnrolledLevelAsync()) === SecurityLevel.NONE) return 'noDeviceLock';
    return (await authenticateAsync({ promptMessage })).success ? 'authenticated' : 'refused';
  },

  setSnapshotCovered(isCovered) {
    if (Platform.OS === 'ios')
      return isCovered ? enableAppSwitcherProtectionAsync(FULL_BLUR) : disableAppSwitcherProtectionAsync();
    // Android takes its snapshot before JavaScript learns of the switch. FLAG_SECURE blanks it, and screenshots too.
    return isCovered ? preventScreenCaptureAsync() : allowScreenCaptureAsync();
  },
};
