import { Camera } from 'expo-camera';
import {
  getPendingResultAsync,
  launchImageLibraryAsync,
  requestMediaLibraryPermissionsAsync,
  VideoExportPreset,
  type ImagePickerAsset,
} from 'expo-image-picker';
import { openSettings } from 'expo-linking';
import type {
  CameraMode,
  PickedFile,
  PickOptions,
} from '../../media/localMedia';

/** Null where an app cannot open its settings. */
export const openAppSettings: (() => Promise<void>) | null = openSettings;

function toPickedFile(asset: ImagePickerAsset): PickedFile {
  return {
    kind: asset.type === 'video' ? 'video' : 'photo',
    uri: asset.uri,
    mimeType: asset.mimeType ?? '',
    name: asset.fileName ?? undefined,
    durationSeconds: asset.duration ? asset.duration / 1000 : null,
  };
}

/** Gives `inApp` when the app's own camera may open, or what the device's camera took in its place. */
export async function askForCamera(
  _kind: CameraMode,
): Promise<'inApp' | 'denied' | PickedFile[]> {
  const { granted } = await Camera.requestCameraPermissionsAsync();
  return granted ? 'inApp' : 'denied';
}

export async function pickFromLibrary({
  limit,
  photosOnly,
}: PickOptions): Promise<'denied' | PickedFile[]> {
  const { granted } = await requestMediaLibraryPermissionsAsync();
  if (!granted) return 'denied';
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: photosOnly ? ['images'] : ['images', 'videos'],
    allowsMultipleSelection: limit > 1,
    selectionLimit: limit,
    orderedSelection: true,
    quality: 1,
    videoExportPreset: VideoExportPreset.H264_1280x720,
    shouldDownloadFromNetwork: true,
  });
  return (assets ?? []).map(toPickedFile);
}

/** What was chosen while Android had ended the app behind the picker. */
export async function interruptedPick(): Promise<PickedFile[]> {
  const result = await getPendingResultAsync();
  const assets = result && 'assets' in result ? result.assets : null;
  return (assets ?? []).map(toPickedFile);
}
