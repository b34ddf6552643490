import { useEffect, useState } from 'react';
import { findKeptFile } from '../../helpers/device/media/files';

/** The address of an unsent file on this device, once it has been found. */
export function useKeptFile(id: string | undefined): string | null {
  const [found, setFound] = useState<{ id: string; uri: string | null }>();
  useEffect(() => {
    if (id === undefined) return;
    // Without a preview an icon shows, and the queue reports a file that is gone.
    findKeptFile(id).then(
      (uri) => setFound({ id, uri }),
      () => undefined,
    );
  }, [id]);
  return found && found.id === id ? found.uri : null;
}
