import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';

export type DeviceLockService = {
  /** False when the phone has neither a passcode nor biometrics. */
  isEnrolled(): Promise<boolean>;
  authenticate(promptMessage: string): Promise<boolean>;
};

export const deviceLock: DeviceLockService = {
  isEnrolled: async () => (await getEnrolledLevelAsync()) !== SecurityLevel.NONE,
  authenticate: async (promptMessage) => (await authenticateAsync({ promptMessage })).success,
};
