/** On a phone, components/keyboard.tsx makes the room. */
export function fitPageAboveKeyboard(): void {}

/** A phone keeps an app's storage until the app is removed. */
export function askToKeepStorage(): void {}
