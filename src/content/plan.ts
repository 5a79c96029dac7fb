import type { Account } from '../api/types';
import { formatLongDate } from '../utils/dates';

export const PLAN_NAMES: Record<Account['plan'], string> = {
  free: 'Plan gratuito',
  pro: 'Atino Pro',
};

export const EXPIRY_STATEMENT =
  'Los créditos Pro que no uses caducan al final de cada periodo.';

export function describePlan({ plan, proPeriodEnd }: Account): string {
  return plan === 'pro' && proPeriodEnd
    ? `${PLAN_NAMES.pro} · se renueva el ${formatLongDate(proPeriodEnd)}`
    : PLAN_NAMES[plan];
}
