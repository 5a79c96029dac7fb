import type { SessionManager } from '../session/SessionManager';
import { createRequiredContext } from './createRequiredContext';

export const [SessionContext, useSessionManager] =
  createRequiredContext<SessionManager>('SessionContext');
