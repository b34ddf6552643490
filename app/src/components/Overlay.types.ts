import type { ReactNode } from 'react';

export type OverlayProps = {
  label: string;
  /** Fades in, where the platform can. */
  fades?: boolean;
  /** Android's Back, VoiceOver's escape gesture or the Escape key. */
  onBack: () => void;
  children: ReactNode;
};
