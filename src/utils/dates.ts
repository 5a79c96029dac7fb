const DAY_MS = 24 * 60 * 60 * 1000;

const shortDateFormat = new Intl.DateTimeFormat('es-ES', {
  day: 'numeric',
  month: 'short',
});
const longDateFormat = new Intl.DateTimeFormat('es-ES', {
  day: 'numeric',
  month: 'long',
});
const monthFormat = new Intl.DateTimeFormat('es-ES', {
  month: 'long',
  year: 'numeric',
});

/** Counts calendar days in the device's time zone. A future date counts as today. */
function countDaysAgo(date: Date, now: Date): number {
  const getMidnight = (value: Date) =>
    Date.UTC(value.getFullYear(), value.getMonth(), value.getDate());
  return Math.max(0, (getMidnight(now) - getMidnight(date)) / DAY_MS);
}

function formatTime(date: Date): string {
  return `${date.getHours()}:${String(date.getMinutes()).padStart(2, '0')}`;
}

function formatShortDate(date: Date, now: Date): string {
  const year =
    date.getFullYear() === now.getFullYear() ? '' : ` ${date.getFullYear()}`;
  return shortDateFormat.format(date) + year;
}

/** "Hoy, 18:42", "Ayer, 10:05" or "5 ene". */
export function formatDateTime(timestamp: string, now = new Date()): string {
  const date = new Date(timestamp);
  const dayName = ['Hoy', 'Ayer'][countDaysAgo(date, now)];
  return dayName
    ? `${dayName}, ${formatTime(date)}`
    : formatShortDate(date, now);
}

/** "18:42" under the headings "Hoy" and "Ayer", otherwise "5 ene". */
export function formatTimeOrDate(timestamp: string, now = new Date()): string {
  const date = new Date(timestamp);
  return countDaysAgo(date, now) <= 1
    ? formatTime(date)
    : formatShortDate(date, now);
}

/** "10 de febrero". */
export function formatLongDate(timestamp: string): string {
  return longDateFormat.format(new Date(timestamp));
}

/** "Hoy", "Ayer", "Esta semana" (from Monday) or "diciembre de 2026". */
export function formatDateGroup(timestamp: string, now = new Date()): string {
  const date = new Date(timestamp);
  const daysAgo = countDaysAgo(date, now);
  const daysSinceMonday = (now.getDay() + 6) % 7;
  if (daysAgo <= 1) {
    return daysAgo === 0 ? 'Hoy' : 'Ayer';
  }
  return daysAgo <= daysSinceMonday ? 'Esta semana' : monthFormat.format(date);
}

export function getGreeting(now = new Date()): string {
  const hour = now.getHours();
  if (hour < 6 || hour >= 21) {
    return 'Buenas noches';
  }
  return hour < 14 ? 'Buenos días' : 'Buenas tardes';
}
