import ImageResizer from '@bam.tech/react-native-image-resizer';
import type { PickedPhoto } from '../services';

const JPEG_QUALITY = 80;
/** Applied in addition to the EXIF orientation, which the library renders into the pixels. */
const ROTATION_DEGREES = 0;
/** null selects the cache directory. */
const OUTPUT_DIRECTORY = null;
const KEEP_METADATA = false;

/** Re-encodes a photo of any size, because that is what removes its GPS position. */
export async function resizePhoto(photo: PickedPhoto, maxEdgePx: number): Promise<PickedPhoto> {
  const { uri, width, height } = await ImageResizer.createResizedImage(
    photo.uri,
    maxEdgePx,
    maxEdgePx,
    'JPEG',
    JPEG_QUALITY,
    ROTATION_DEGREES,
    OUTPUT_DIRECTORY,
    KEEP_METADATA,
    { mode: 'contain', onlyScaleDown: true },
  );
  return { uri, width, height };
}
