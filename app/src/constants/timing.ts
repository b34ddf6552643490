/** How long a modal takes to fade in or out, with some to spare. */
export const MODAL_FADE_MS = 450;

/** Two taps in one place within this time are one double tap. */
export const DOUBLE_TAP_MS = 500;
