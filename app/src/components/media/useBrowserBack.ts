/** On a phone, a modal is told of the back button by itself. */
export function useBrowserBack(_onBack: () => void): void {}
