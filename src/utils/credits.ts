export function formatCount(
  count: number,
  singular: string,
  plural: string,
): string {
  return `${count} ${count === 1 ? singular : plural}`;
}

export function formatCredits(count: number): string {
  return formatCount(count, 'crédito', 'créditos');
}

export function formatMissingCredits(count: number): string {
  return `${count === 1 ? 'Te falta' : 'Te faltan'} ${formatCredits(count)}.`;
}

export function formatReservedCredits(count: number): string {
  return formatCount(count, 'crédito reservado', 'créditos reservados');
}

/** For display only: the server computes the charge. */
export function getQuestionCost(hasPhoto: boolean): number {
  return hasPhoto ? 2 : 1;
}

export function formatDelta(delta: number): string {
  return delta < 0 ? `−${-delta}` : `+${delta}`;
}
