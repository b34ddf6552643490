/** Only a browser has a keyboard to page with. */
export function useArrowKeys(_onStep: (direction: 1 | -1) => void): void {}
