import {
  authenticateAsync,
  getEnrolledLevelAsync,
  SecurityLevel,
  type LocalAuthenticationError,
} from 'expo-local-authentication';
import { Platform } from 'react-native';
import { phoneDeviceLock } from '../../src/services/deviceLock';

jest.mock('expo-local-authentication', () => ({
  ...jest.requireActual('expo-local-authentication'),
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
}));

const mockScreen = { requested: false, secure: false, blur: 0 };

// Like the library, this ignores a request that it believes is still in force.
jest.mock('expo-screen-capture', () => ({
  preventScreenCaptureAsync: async () => {
    if (!mockScreen.requested) mockScreen.secure = true;
    mockScreen.requested = true;
  },
  allowScreenCaptureAsync: async () => {
    Object.assign(mockScreen, { requested: false, secure: false });
  },
  enableAppSwitcherProtectionAsync: async (blur: number) => {
    mockScreen.blur = blur;
  },
  disableAppSwitcherProtectionAsync: async () => {
    mockScreen.blur = 0;
  },
}));

const authenticate = jest.mocked(authenticateAsync);
const enrol = (level: SecurityLevel) =>
  jest.mocked(getEnrolledLevelAsync).mockResolvedValue(level);
const unlock = () => phoneDeviceLock.unlock('Desbloquear', 'Cancelar');

beforeEach(() => {
  authenticate.mockReset();
  enrol(SecurityLevel.SECRET);
  Object.assign(mockScreen, { requested: false, secure: false, blur: 0 });
});

it.each([
  ['no passcode', SecurityLevel.NONE, false],
  ['a passcode', SecurityLevel.SECRET, true],
  ['biometrics', SecurityLevel.BIOMETRIC_STRONG, true],
])('knows whether a phone with %s can lock', async (_, level, expected) => {
  enrol(level);
  expect(await phoneDeviceLock.canLock()).toBe(expected);
});

describe('unlocking', () => {
  it("asks in the app's words, and leaves the passcode as a fallback", async () => {
    authenticate.mockResolvedValue({ success: true });
    expect(await unlock()).toBe('unlocked');
    expect(authenticate).toHaveBeenCalledWith({
      promptMessage: 'Desbloquear',
      cancelLabel: 'Cancelar',
      requireConfirmation: false,
    });
  });

  it('lets the owner in unasked on a phone with no passcode', async () => {
    enrol(SecurityLevel.NONE);
    expect(await unlock()).toBe('unavailable');
    expect(authenticate).not.toHaveBeenCalled();
  });

  it.each<LocalAuthenticationError>([
    'user_cancel',
    'system_cancel',
    'authentication_failed',
    'lockout',
    'not_available',
    'unknown',
  ])('stays locked after %s', async error => {
    authenticate.mockResolvedValue({ success: false, error });
    expect(await unlock()).toBe('refused');
  });

  it('lets the owner in if the passcode has just been removed', async () => {
    authenticate.mockImplementation(async () => {
      enrol(SecurityLevel.NONE);
      return { success: false, error: 'passcode_not_set' };
    });
    expect(await unlock()).toBe('unavailable');
  });

  it('stays locked when the prompt cannot be shown', async () => {
    authenticate.mockRejectedValue(new Error('No current activity'));
    expect(await unlock()).toBe('refused');
  });
});

describe('hiding in the task switcher', () => {
  it.each([
    ['ios', { secure: false, blur: 1 }],
    ['android', { secure: true, blur: 0 }],
  ] as const)('goes on and off on %s', async (os, hidden) => {
    jest.replaceProperty(Platform, 'OS', os);
    await phoneDeviceLock.hideInSwitcher(true);
    expect(mockScreen).toMatchObject(hidden);
    await phoneDeviceLock.hideInSwitcher(false);
    expect(mockScreen).toMatchObject({ secure: false, blur: 0 });
  });

  it('comes back after Android replaces the activity', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    await phoneDeviceLock.hideInSwitcher(true);
    mockScreen.secure = false;
    await phoneDeviceLock.hideInSwitcher(true);
    expect(mockScreen.secure).toBe(true);
  });
});
