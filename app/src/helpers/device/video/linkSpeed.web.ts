type Connection = { saveData?: boolean; effectiveType?: string };

/** Only Chromium's browsers say. */
export function reportsSlowLink(): boolean {
  const { connection } = navigator as { connection?: Connection };
  return (
    connection?.saveData === true ||
    /[23]g/.test(connection?.effectiveType ?? '')
  );
}
