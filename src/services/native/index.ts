import type { Services } from '..';
import { createAppleSignIn } from './appleSignIn';
import { billing } from './billing';
import { links } from './links';
import { createNetwork } from './network';
import { photoPicker } from './photoPicker';
import { sessionStore } from './sessionStore';
import { sharing } from './sharing';

export function createNativeServices(apiUrl: string): Services {
  return {
    apiUrl,
    appleSignIn: createAppleSignIn(),
    billing,
    links,
    network: createNetwork(),
    photoPicker,
    sessionStore,
    sharing,
  };
}
