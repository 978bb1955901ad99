import type { PhotoPicker, PickedPhoto } from '../../../mobile/src/native/services';

const JPEG_QUALITY = 0.8;

function selectImageFiles(maxCount: number): Promise<File[]> {
  const input = document.createElement('input');
  input.type = 'file';
  input.accept = 'image/*';
  input.multiple = maxCount > 1;
  return new Promise((resolve) => {
    input.onchange = () => resolve(Array.from(input.files ?? []).slice(0, maxCount));
    input.oncancel = () => resolve([]);
    input.click();
  });
}

async function readPhoto(blob: Blob): Promise<PickedPhoto> {
  const { width, height } = await createImageBitmap(blob);
  return { uri: URL.createObjectURL(blob), width, height };
}

async function pickPhotos(maxCount: number): Promise<PickedPhoto[]> {
  return Promise.all((await selectImageFiles(maxCount)).map(readPhoto));
}

export const photoPicker: PhotoPicker = {
  takePhoto: () => pickPhotos(1),
  pickPhotos,
  async resizePhoto(photo, maxEdgePx) {
    // Decoding applies the EXIF orientation, and the canvas writes no metadata.
    const bitmap = await createImageBitmap(await (await fetch(photo.uri)).blob());
    const scale = Math.min(1, maxEdgePx / Math.max(bitmap.width, bitmap.height));
    const canvas = new OffscreenCanvas(
      Math.round(bitmap.width * scale),
      Math.round(bitmap.height * scale),
    );
    canvas.getContext('2d')?.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
    return readPhoto(await canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY }));
  },
};
