/** How long a modal takes to fade in or out, with some to spare. */
export const MODAL_FADE_MS = 450;
