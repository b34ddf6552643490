import type { ComponentRef, Ref } from 'react';
import type { View } from 'react-native';
import type { PickedFile } from '../../helpers/media/localMedia';

export type IncomingOptions = {
  enabled: boolean;
  /** Also takes what is pasted, or dropped beside any other zone. */
  takesRest: boolean;
  onFiles: (files: PickedFile[]) => void;
};

export type DropZone = {
  zoneRef?: Ref<ComponentRef<typeof View>>;
  isDraggedOver: boolean;
};

/** Files are dropped and pasted only in a browser. */
export function useIncomingFiles(_options: IncomingOptions): DropZone {
  return { isDraggedOver: false };
}
