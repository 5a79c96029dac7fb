import { textStyles } from '../../src/theme/typography';
import type {
  AppleButtonProps,
  AppleSignIn,
} from '../../src/services/appleSignIn';
import { previewState } from './previewState';

const SUBJECT_KEY = 'dev/appleSubject';

function AppleButton({ height, isDarkMode, onPress }: AppleButtonProps) {
  const style = {
    height,
    border: 0,
    borderRadius: height / 2,
    font: `16px ${textStyles.button.fontFamily}`,
    color: isDarkMode ? 'black' : 'white',
    background: isDarkMode ? 'white' : 'black',
  };
  return (
    <button type="button" style={style} onClick={onPress}>
      Continuar con Apple
    </button>
  );
}

export const appleSignIn: AppleSignIn = {
  Button: AppleButton,
  async requestCredential() {
    const { appleOutcome } = previewState.getValue();
    if (appleOutcome === 'failure') {
      throw new Error('The fake Apple sign-in is set to fail');
    }
    if (appleOutcome === 'cancel') {
      return null;
    }
    const subject = localStorage.getItem(SUBJECT_KEY) ?? crypto.randomUUID();
    localStorage.setItem(SUBJECT_KEY, subject);
    return {
      identityToken: `fake-apple:${subject}`,
      nonce: 'nonce',
      authorizationCode: 'code',
    };
  },
};
