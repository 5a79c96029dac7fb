import type { Services } from '../src/services';
import type { Session } from '../src/services/sessionStore';
import { API_URL } from './mockServer';

export const SESSION: Session = { userId: 'user-1', token: 'token-1' };

/** The services of an online phone with a stored session. */
export function createServices(overrides: Partial<Services> = {}): Services {
  return {
    apiUrl: API_URL,
    appleSignIn: null,
    billing: {
      getOffer: jest.fn(),
      subscribe: jest.fn(),
      restore: jest.fn(),
      openManage: jest.fn(),
    },
    links: {
      dialNumber: jest.fn(),
      searchMaps: jest.fn(),
      openSettings: jest.fn(),
    },
    network: { addListener: () => () => undefined },
    photoPicker: {
      pickPhoto: jest.fn().mockResolvedValue({ status: 'cancelled' }),
      createUploadBody: jest.fn().mockResolvedValue(new FormData()),
    },
    sessionStore: {
      readSession: jest.fn().mockResolvedValue(SESSION),
      writeSession: jest.fn(),
      clearSession: jest.fn(),
    },
    sharing: { shareText: jest.fn(), copyText: jest.fn() },
    ...overrides,
  };
}
