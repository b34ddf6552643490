export const basePath: string | undefined = 'app';

// A page talks only to the server that it came from.
export const canChooseServer: boolean = false;

export function onServerLink(): () => void {
  return () => undefined;
}

export function linkPrefixes(): string[] {
  return [];
}

export function currentLink(): string | null {
  return window.location.href;
}

export function forgetLink(): void {
  window.history.replaceState(null, '', `/${basePath}/`);
}
