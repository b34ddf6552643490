/** The server that this build was made for, if any. */
export function defaultServer(): string | undefined {
  return process.env.EXPO_PUBLIC_SERVER_URL;
}
