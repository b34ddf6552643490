export function defaultServer(): string | undefined {
  return window.location.origin;
}
