import type { AppleSignIn } from './appleSignIn';
import type { Billing } from './billing';
import type { Links } from './links';
import type { Network } from './network';
import type { PhotoPicker } from './photoPicker';
import type { SessionStore } from './sessionStore';
import type { Sharing } from './sharing';

/** Everything external to the app. An entry point passes it to `<App>`. */
export interface Services {
  apiUrl: string;
  /** Null where the platform has no Sign in with Apple. */
  appleSignIn: AppleSignIn | null;
  billing: Billing;
  links: Links;
  network: Network;
  photoPicker: PhotoPicker;
  sessionStore: SessionStore;
  sharing: Sharing;
}
