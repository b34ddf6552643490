/** A ratio: 3 is 300%. Null where nothing was invested, since there is nothing to divide by. */
export function returnOnInvestment(
  savings: number,
  hours: number,
  hourlyCost: number,
): number | null {
  const invested = hours * hourlyCost;
  return invested === 0 ? null : (savings - invested) / invested;
}
