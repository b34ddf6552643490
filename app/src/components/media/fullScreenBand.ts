import { createContext, type ReactNode } from 'react';

/** What stays in sight above the camera and the viewer: on a shared device, who is signed in. */
export const FullScreenBand = createContext<ReactNode>(null);
