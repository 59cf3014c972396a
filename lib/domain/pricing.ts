/** Rounded down, so that the saving is never overstated. Zero when yearly is no cheaper. */
export function calculateYearlySavingPercent(monthlyPrice: number, yearlyPrice: number): number {
  const twelveMonthPrice = monthlyPrice * 12;
  if (yearlyPrice >= twelveMonthPrice) return 0;
  return Math.floor(((twelveMonthPrice - yearlyPrice) * 100) / twelveMonthPrice);
}
