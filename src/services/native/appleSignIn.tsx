import {
  appleAuth,
  AppleButton,
} from '@invertase/react-native-apple-authentication';
import { StyleSheet } from 'react-native';

import type {
  AppleButtonProps,
  AppleCredential,
  AppleSignIn,
} from '../appleSignIn';

function ContinueButton({ height, isDarkMode, onPress }: AppleButtonProps) {
  return (
    <AppleButton
      buttonStyle={
        isDarkMode ? AppleButton.Style.WHITE : AppleButton.Style.BLACK
      }
      buttonType={AppleButton.Type.CONTINUE}
      cornerRadius={height / 2}
      onPress={onPress}
      style={[styles.button, { height }]}
    />
  );
}

function isCancellation(error: unknown): boolean {
  return (
    typeof error === 'object' &&
    error !== null &&
    'code' in error &&
    error.code === appleAuth.Error.CANCELED
  );
}

async function requestCredential(): Promise<AppleCredential | null> {
  try {
    // The library generates the nonce, sends its hash and returns the raw value.
    const { identityToken, nonce, authorizationCode } =
      await appleAuth.performRequest({
        requestedOperation: appleAuth.Operation.LOGIN,
        requestedScopes: [appleAuth.Scope.EMAIL],
      });
    if (!identityToken || !nonce || !authorizationCode) {
      throw new Error(
        'The Apple response lacks identityToken, nonce or authorizationCode',
      );
    }
    return { identityToken, nonce, authorizationCode };
  } catch (error) {
    if (isCancellation(error)) {
      return null;
    }
    throw error;
  }
}

export function createAppleSignIn(): AppleSignIn | null {
  return appleAuth.isSupported
    ? { Button: ContinueButton, requestCredential }
    : null;
}

const styles = StyleSheet.create({
  // The native button has no intrinsic size.
  button: { width: '100%' },
});
