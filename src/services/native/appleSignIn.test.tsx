import {
  appleAuth,
  AppleButton,
  type AppleRequestResponse,
} from '@invertase/react-native-apple-authentication';
import { render } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import type { AppleButtonProps, AppleSignIn } from '../appleSignIn';
import { createAppleSignIn } from './appleSignIn';

jest.mock('@invertase/react-native-apple-authentication', () => ({
  AppleButton: Object.assign(
    jest.fn(() => null),
    {
      Style: { BLACK: 'Black', WHITE: 'White' },
      Type: { CONTINUE: 'Continue' },
    },
  ),
  appleAuth: {
    isSupported: true,
    performRequest: jest.fn(),
    Error: { CANCELED: '1001' },
    Operation: { LOGIN: 1 },
    Scope: { EMAIL: 0 },
  },
}));

const performRequest = jest.mocked(appleAuth.performRequest);

// After the first authorization, `email` and `fullName` are null.
const response: AppleRequestResponse = {
  authorizationCode: 'authorization-code',
  authorizedScopes: [],
  email: null,
  fullName: null,
  identityToken: 'identity-token',
  nonce: 'raw-nonce',
  realUserStatus: 1,
  state: null,
  user: 'apple-user',
};

function createSupportedSignIn(): AppleSignIn {
  return createAppleSignIn() as AppleSignIn;
}

function createNativeError(code: string): Error {
  return Object.assign(new Error('Authorization failed'), { code });
}

/** Returns the props that the system button receives. */
function renderButton(props: Partial<AppleButtonProps>) {
  const { Button } = createSupportedSignIn();
  render(
    <Button height={52} isDarkMode={false} onPress={jest.fn()} {...props} />,
  );
  return jest.mocked(AppleButton).mock.calls[0][0];
}

beforeEach(() => {
  jest.clearAllMocks();
  appleAuth.isSupported = true;
  performRequest.mockResolvedValue(response);
});

test('is null on a platform without Sign in with Apple', () => {
  appleAuth.isSupported = false;

  expect(createAppleSignIn()).toBeNull();
});

describe('requestCredential', () => {
  test('resolves the token, the raw nonce and the code', async () => {
    const credential = await createSupportedSignIn().requestCredential();

    expect(credential).toEqual({
      identityToken: 'identity-token',
      nonce: 'raw-nonce',
      authorizationCode: 'authorization-code',
    });
  });

  test('requests a login with only the email scope', async () => {
    await createSupportedSignIn().requestCredential();

    expect(performRequest).toHaveBeenCalledWith({
      requestedOperation: 1,
      requestedScopes: [0],
    });
  });

  test('resolves null when the user cancels', async () => {
    performRequest.mockRejectedValue(createNativeError('1001'));

    expect(await createSupportedSignIn().requestCredential()).toBeNull();
  });

  test.each(['1000', '1002', '1003', '1004'])(
    'rejects on error code %s',
    async code => {
      const error = createNativeError(code);
      performRequest.mockRejectedValue(error);

      await expect(createSupportedSignIn().requestCredential()).rejects.toBe(
        error,
      );
    },
  );

  test('rejects when the library throws synchronously', async () => {
    performRequest.mockImplementation(() => {
      throw new Error('AppleAuth is not supported on the device');
    });

    await expect(createSupportedSignIn().requestCredential()).rejects.toThrow(
      'not supported',
    );
  });

  test.each(['identityToken', 'nonce', 'authorizationCode'])(
    'rejects when %s is null',
    async field => {
      performRequest.mockResolvedValue({ ...response, [field]: null });

      await expect(createSupportedSignIn().requestCredential()).rejects.toThrow(
        field,
      );
    },
  );
});

describe('Button', () => {
  test('has the Continue title', () => {
    expect(renderButton({}).buttonType).toBe('Continue');
  });

  test.each([
    { isDarkMode: false, expected: 'Black' },
    { isDarkMode: true, expected: 'White' },
  ])(
    'is $expected when isDarkMode is $isDarkMode',
    ({ isDarkMode, expected }) => {
      expect(renderButton({ isDarkMode }).buttonStyle).toBe(expected);
    },
  );

  test('has a corner radius of half its height', () => {
    expect(renderButton({ height: 56 }).cornerRadius).toBe(28);
  });

  test('has an explicit width and height', () => {
    const { style } = renderButton({ height: 56 });

    expect(StyleSheet.flatten(style)).toEqual({ width: '100%', height: 56 });
  });

  test('passes onPress to the system button', () => {
    const onPress = jest.fn();

    expect(renderButton({ onPress }).onPress).toBe(onPress);
  });
});
