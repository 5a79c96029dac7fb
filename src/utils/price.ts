const wholeFormat = new Intl.NumberFormat('es-ES', {
  maximumFractionDigits: 0,
});
const centsFormat = new Intl.NumberFormat('es-ES', {
  minimumFractionDigits: 2,
  maximumFractionDigits: 2,
});

function formatAmount(euros: number): string {
  return (Number.isInteger(euros) ? wholeFormat : centsFormat).format(euros);
}

export function formatPrice(euros: number): string {
  return `${formatAmount(euros)}\u00a0€`;
}

export function formatPriceRange({
  min,
  max,
}: {
  min: number;
  max: number;
}): string {
  return min === max
    ? formatPrice(max)
    : `${formatAmount(min)} – ${formatPrice(max)}`;
}
