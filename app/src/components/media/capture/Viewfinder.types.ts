import type { Ref } from 'react';
import type { CameraMode, PickedFile } from '../../../helpers/media/localMedia';

export type Facing = 'back' | 'front';

export type CameraControls = {
  takePhoto: () => Promise<PickedFile>;
  /** Resolves after `stop`, or by itself at the longest that a video may be. */
  record: () => Promise<PickedFile>;
  stop: () => void;
};

export type CameraAbilities = {
  hasTorch: boolean;
  canFlip: boolean;
  hasSound: boolean;
};

/** A viewfinder keeps its `mode` and `facing`: to change them, give it a new key. */
export type ViewfinderProps = {
  ref: Ref<CameraControls>;
  mode: CameraMode;
  facing: Facing;
  torch: boolean;
  onReady: (abilities: CameraAbilities) => void;
  onBlocked: (obstacle: 'camera' | 'noCamera') => void;
};
