/** Reports the code of each scanned card, and takes it out of the address. */
export function onCardLink(
  listener: (code: string) => void,
  signal: AbortSignal,
): void {
  const read = () => {
    const { hash, pathname } = window.location;
    const code = /^#card=(\w{1,64})$/.exec(hash)?.[1];
    if (!code) return;
    window.history.replaceState(window.history.state, '', pathname);
    listener(code);
  };
  read();
  window.addEventListener('hashchange', read, { signal });
}
