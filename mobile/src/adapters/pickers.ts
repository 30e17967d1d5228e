import { getDocumentAsync } from 'expo-document-picker';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  type ImagePickerAsset,
  launchCameraAsync,
  launchImageLibraryAsync,
} from 'expo-image-picker';

import type { PickedFile, Pickers } from './types';

const MAX_PHOTO_SIDE_PIXELS = 1600;
const JPEG_QUALITY = 0.7;

function buildPickedFile(uri: string, name: string, mimeType: string): PickedFile {
  return { name, uri, part: { uri, name, type: mimeType } };
}

async function downscalePhoto({ uri, width, height }: ImagePickerAsset): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > MAX_PHOTO_SIDE_PIXELS) {
    context.resize(
      width >= height ? { width: MAX_PHOTO_SIDE_PIXELS } : { height: MAX_PHOTO_SIDE_PIXELS },
    );
  }
  const image = await context.renderAsync();
  const savedImage = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  return savedImage.uri;
}

export const pickers: Pickers = {
  async pickPhoto(source) {
    const launchPicker = source === 'camera' ? launchCameraAsync : launchImageLibraryAsync;
    const asset = (await launchPicker({ mediaTypes: 'images' })).assets?.[0];
    return asset ? buildPickedFile(await downscalePhoto(asset), 'photo.jpg', 'image/jpeg') : null;
  },

  async pickDocument(mimeTypes) {
    const asset = (await getDocumentAsync({ type: mimeTypes })).assets?.[0];
    if (!asset) return null;
    return buildPickedFile(asset.uri, asset.name, asset.mimeType ?? 'application/octet-stream');
  },
};
