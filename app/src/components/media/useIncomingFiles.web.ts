import { useEffect, useEffectEvent, useState } from 'react';
import { describeFiles } from '../../helpers/device/media/browserFiles';
import type { DropZone, IncomingOptions } from './useIncomingFiles';

const zones = new Set<HTMLElement>();

const hasFiles = (data: DataTransfer | null): data is DataTransfer =>
  data?.types.includes('Files') ?? false;

/** Cells copied from a spreadsheet come with a picture of themselves, but are meant as text. */
function isTextForField({ target, clipboardData }: ClipboardEvent): boolean {
  const isField = target instanceof Element && target.matches('input,textarea');
  return isField && Boolean(clipboardData?.getData('text/plain'));
}

export function useIncomingFiles({
  enabled,
  takesRest,
  onFiles,
}: IncomingOptions): DropZone {
  const [zone, setZone] = useState<unknown>(null);
  const [isDraggedOver, setDraggedOver] = useState(false);
  const take = useEffectEvent(onFiles);

  useEffect(() => {
    if (!enabled || !(zone instanceof HTMLElement)) return;
    const controller = new AbortController();
    const { signal } = controller;

    function isMine({ target }: Event): boolean {
      if (document.querySelector('[aria-modal="true"]')) return false;
      const under = [...zones].find(
        (other) => target instanceof Node && other.contains(target),
      );
      return under ? under === zone : takesRest;
    }

    function dragOver(event: DragEvent) {
      if (!hasFiles(event.dataTransfer)) return;
      event.preventDefault();
      setDraggedOver(isMine(event));
    }

    function drop(event: DragEvent) {
      if (!hasFiles(event.dataTransfer)) return;
      // Left alone, the browser would show the file in place of the app.
      event.preventDefault();
      setDraggedOver(false);
      if (isMine(event))
        void describeFiles(event.dataTransfer.files).then(take);
    }

    function paste(event: ClipboardEvent) {
      const data = event.clipboardData;
      if (!hasFiles(data) || isTextForField(event) || !isMine(event)) return;
      event.preventDefault();
      void describeFiles(data.files).then(take);
    }

    zones.add(zone);
    window.addEventListener('dragover', dragOver, { signal });
    window.addEventListener(
      'dragleave',
      ({ relatedTarget }) => relatedTarget ?? setDraggedOver(false),
      { signal },
    );
    window.addEventListener('drop', drop, { signal });
    window.addEventListener('paste', paste, { signal });
    return () => {
      zones.delete(zone);
      controller.abort();
    };
  }, [enabled, takesRest, zone]);

  return { zoneRef: setZone, isDraggedOver };
}
