import { Image } from 'react-native';
import type { ImageViewProps } from '../../../mobile/src/native/services';
import { resolveRequestUrl } from '../phone/offlineTraffic';

/** Stands in for the phone's image cache, which serves a loaded image without a connection. */
const cachedUris = new Set<string>();

export async function clearImageCaches(): Promise<void> {
  cachedUris.clear();
}

export function ImageView({ uri, resizeMode = 'cover', ...imageProps }: ImageViewProps) {
  return (
    <Image
      {...imageProps}
      source={{ uri: cachedUris.has(uri) ? uri : resolveRequestUrl(uri) }}
      resizeMode={resizeMode}
      onLoad={() => cachedUris.add(uri)}
    />
  );
}
