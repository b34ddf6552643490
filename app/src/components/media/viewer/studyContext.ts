import type { Media } from '@frontline/core';
import { createContext } from 'react';

type StudyOf = (item: Media) => { label: string; open: () => void } | undefined;

/** How the screen around a viewer studies a video, if it can. The study takes the viewer's place. */
export const StudyContext = createContext<StudyOf>(() => undefined);
