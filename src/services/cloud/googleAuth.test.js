import { GoogleSignin } from '@react-native-google-signin/google-signin';
import { createGoogleAuth } from './googleAuth';

jest.mock('@react-native-google-signin/google-signin', () => ({
  GoogleSignin: {},
  statusCodes: { SIGN_IN_REQUIRED: '4' },
}));

const DRIVE_SCOPE = 'https://www.googleapis.com/auth/drive.appdata';
const SIGNED_IN = { type: 'success', data: { scopes: ['email', DRIVE_SCOPE] } };
const WITHOUT_SCOPE = { type: 'success', data: { scopes: ['email'] } };

const createNativeError = (code, message) =>
  Object.assign(new Error(message), { code });

let auth;

beforeEach(() => {
  jest.useRealTimers();
  Object.assign(GoogleSignin, {
    configure: jest.fn(),
    hasPlayServices: jest.fn(async () => true),
    signIn: jest.fn(async () => SIGNED_IN),
    signInSilently: jest.fn(async () => SIGNED_IN),
    signOut: jest.fn(async () => null),
    getTokens: jest.fn(async () => ({ accessToken: 'token-1' })),
    clearCachedAccessToken: jest.fn(async () => null),
  });
  auth = createGoogleAuth({ iosClientId: 'client-id' });
});

test('configures the library once, with only the app-data scope', async () => {
  await auth.signIn();
  await auth.getAccessToken();

  expect(GoogleSignin.configure.mock.calls).toEqual([
    [{ scopes: [DRIVE_SCOPE], iosClientId: 'client-id' }],
  ]);
});

test.each([
  [SIGNED_IN, true],
  [{ type: 'cancelled', data: null }, false],
])('signIn turns %j into %s', async (response, expectedResult) => {
  GoogleSignin.signIn.mockResolvedValue(response);

  expect(await auth.signIn()).toBe(expectedResult);
});

test('signIn rejects with signedOut when the scope is declined', async () => {
  GoogleSignin.signIn.mockResolvedValue(WITHOUT_SCOPE);

  await expect(auth.signIn()).rejects.toMatchObject({ code: 'signedOut' });
});

test.each([
  ['7', 'NETWORK_ERROR', 'unreachable'],
  ['10', 'DEVELOPER_ERROR', 'failed'],
])('signIn failing with %s %s is %s', async (nativeCode, message, code) => {
  GoogleSignin.signIn.mockRejectedValue(createNativeError(nativeCode, message));

  await expect(auth.signIn()).rejects.toMatchObject({ code });
});

test('restores the session once after a launch', async () => {
  await auth.getAccessToken();

  expect(await auth.getAccessToken()).toBe('token-1');
  expect(GoogleSignin.signInSilently).toHaveBeenCalledTimes(1);
});

test.each([{ type: 'noSavedCredentialFound', data: null }, WITHOUT_SCOPE])(
  'a restored session of %j is signedOut',
  async response => {
    GoogleSignin.signInSilently.mockResolvedValue(response);

    await expect(auth.getAccessToken()).rejects.toMatchObject({
      code: 'signedOut',
    });
  },
);

test.each([
  ['signInSilently', '7', 'NETWORK_ERROR', 'unreachable'],
  ['signInSilently', '-5', 'Connection appears offline', 'unreachable'],
  ['signInSilently', '-10', 'invalid_grant: Token revoked', 'signedOut'],
  ['getTokens', 'getTokens', 'NetworkError', 'unreachable'],
  [
    'getTokens',
    'getTokens',
    'getTokens requires a user to be signed in',
    'signedOut',
  ],
  [
    'getTokens',
    'getTokens',
    'Failed authentication recovery attempt',
    'signedOut',
  ],
])(
  '%s failing with %s "%s" is %s',
  async (method, nativeCode, message, code) => {
    GoogleSignin[method].mockRejectedValue(
      createNativeError(nativeCode, message),
    );

    await expect(auth.getAccessToken()).rejects.toMatchObject({ code });
  },
);

test('clears a rejected token from the cache', async () => {
  await auth.getAccessToken('token-0');

  expect(GoogleSignin.clearCachedAccessToken).toHaveBeenCalledWith('token-0');
});

test('starts no call while another is in progress', async () => {
  const calls = [];
  GoogleSignin.getTokens.mockImplementation(async () => {
    calls.push('start');
    await new Promise(resolve => setImmediate(resolve));
    calls.push('end');
    return { accessToken: 'token-1' };
  });

  await Promise.all([auth.getAccessToken(), auth.getAccessToken()]);

  expect(calls).toEqual(['start', 'end', 'start', 'end']);
});

test('signOut resolves when the library fails', async () => {
  GoogleSignin.signOut.mockRejectedValue(createNativeError('8', 'INTERNAL'));

  await expect(auth.signOut()).resolves.toBeUndefined();
});
