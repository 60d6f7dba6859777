import { getDocumentAsync } from 'expo-document-picker';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
  type ImagePickerResult,
} from 'expo-image-picker';
import { t } from 'i18next';

import type { PickedFile } from '@/authoring/fileCopier';
import { showToast } from '@/design-system';

/** Providers label audio-only MP4 as video, and unfamiliar extensions as plain bytes. */
const AUDIO_TYPES = ['audio/*', 'video/mp4', 'application/octet-stream'];

function reportPickerFailure(): PickedFile[] {
  showToast(t('create:pickerFailed'), { tone: 'danger' });
  return [];
}

function toPickedFiles({ assets }: ImagePickerResult): PickedFile[] {
  return (assets ?? []).map(({ uri, fileName, fileSize }) => ({
    uri,
    name: fileName ?? '',
    size: fileSize,
  }));
}

function pickDocuments(type: string[], multiple: boolean): Promise<PickedFile[]> {
  return getDocumentAsync({ type, multiple, base64: false }).then(
    ({ assets }) => assets ?? [],
    reportPickerFailure,
  );
}

export function pickAudioFile(): Promise<PickedFile[]> {
  return pickDocuments(AUDIO_TYPES, false);
}

export function pickStopFiles(): Promise<PickedFile[]> {
  return pickDocuments([...AUDIO_TYPES, 'image/*', 'text/plain'], true);
}

export function pickLibraryPhotos(maxCount: number): Promise<PickedFile[]> {
  return launchImageLibraryAsync({
    allowsMultipleSelection: maxCount > 1,
    selectionLimit: maxCount,
    orderedSelection: true,
    preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
  }).then(toPickedFiles, reportPickerFailure);
}

export function takePhoto(): Promise<PickedFile[]> {
  return launchCameraAsync().then(toPickedFiles, reportPickerFailure);
}
