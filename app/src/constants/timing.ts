/** Two taps in one place within this time are one double tap. */
export const DOUBLE_TAP_MS = 500;
