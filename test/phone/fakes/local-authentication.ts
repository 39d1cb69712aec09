// expo-local-authentication. By default biometrics are enrolled and recognize the owner.
import { beforeEach, jest } from '@jest/globals';
import {
  SecurityLevel,
  type authenticateAsync,
  type getEnrolledLevelAsync,
} from 'expo-local-authentication';

export const localAuthenticationModule = {
  SecurityLevel,
  getEnrolledLevelAsync: jest.fn<typeof getEnrolledLevelAsync>(),
  authenticateAsync: jest.fn<typeof authenticateAsync>(),
};

beforeEach(() => {
  const { getEnrolledLevelAsync, authenticateAsync } = localAuthenticationModule;
  getEnrolledLevelAsync.mockReset().mockResolvedValue(SecurityLevel.BIOMETRIC_STRONG);
  authenticateAsync.mockReset().mockResolvedValue({ success: true });
});
