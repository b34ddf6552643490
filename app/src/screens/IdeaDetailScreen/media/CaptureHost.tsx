import { createContext, use, type ReactElement, type ReactNode } from 'react';
import {
  useCapture,
  type Capture,
} from '../../../components/media/capture/useCapture';

const CaptureContext = createContext<Capture | null>(null);

type Props = { children: ReactNode };

/**
 * Holds the camera for the steps inside it. A step's panel is replaced when a colleague advances
 * the idea, and a video that is being made for that step must outlast it.
 */
export function CaptureHost({ children }: Props): ReactElement {
  const capture = useCapture();
  return (
    <CaptureContext value={capture}>
      {children}
      {capture.overlay}
    </CaptureContext>
  );
}

export function useHostedCapture(): Capture {
  const capture = use(CaptureContext);
  if (!capture) throw new Error('Media needs a CaptureHost around it');
  return capture;
}
