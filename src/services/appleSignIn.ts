import type { ComponentType } from 'react';

export interface AppleCredential {
  identityToken: string;
  /** The raw nonce. The token's claim holds its SHA-256 hash. */
  nonce: string;
  authorizationCode: string;
}

export interface AppleButtonProps {
  height: number;
  isDarkMode: boolean;
  onPress: () => void;
}

export interface AppleSignIn {
  /** The system's "Continue with Apple" button, as wide as its parent. */
  Button: ComponentType<AppleButtonProps>;
  /** Resolves null when the user cancels, and rejects on any other failure. */
  requestCredential(): Promise<AppleCredential | null>;
}
