import type { UserScope } from '../session/userScope';
import { createRequiredContext } from './createRequiredContext';

export const [UserContext, useUser] =
  createRequiredContext<UserScope>('UserContext');
