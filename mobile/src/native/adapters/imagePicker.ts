import {
  launchCamera,
  launchImageLibrary,
  type ImagePickerResponse,
} from 'react-native-image-picker';
import type { PickedPhoto } from '../services';

function parseResponse({
  errorCode,
  errorMessage,
  assets = [],
}: ImagePickerResponse): PickedPhoto[] {
  if (errorCode) {
    throw new Error(`The image picker failed with errorCode=${errorCode}: ${errorMessage ?? ''}`);
  }
  return assets.map(({ uri, width, height }) => {
    if (!uri || !width || !height) {
      throw new Error(`The image picker returned an unreadable image: ${width}x${height} px`);
    }
    return { uri, width, height };
  });
}

export async function takePhoto(): Promise<PickedPhoto[]> {
  return parseResponse(await launchCamera({ mediaType: 'photo', saveToPhotos: false }));
}

export async function pickPhotos(maxCount: number): Promise<PickedPhoto[]> {
  // The library treats selectionLimit=0 as unlimited.
  if (maxCount < 1) return [];
  // includeExtra stays off: it would require the photo library permission on iOS.
  const response = await launchImageLibrary({ mediaType: 'photo', selectionLimit: maxCount });
  // Android's document picker, the fallback on old devices, ignores selectionLimit.
  return parseResponse(response).slice(0, maxCount);
}
