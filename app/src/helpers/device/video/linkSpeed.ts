/** A phone knows the kind of its link but not its speed, so only a stall tells. */
export function reportsSlowLink(): boolean {
  return false;
}
