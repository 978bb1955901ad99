import type { ReactElement } from 'react';
import FastImage, { type FastImageProps } from 'react-native-fast-image';
import type { ImageViewProps } from '../services';

export function FastImageView({
  uri,
  accessibilityLabel,
  resizeMode = 'cover',
  style,
  onError,
}: ImageViewProps): ReactElement {
  return (
    <FastImage
      source={{ uri }}
      accessible={accessibilityLabel !== ''}
      accessibilityRole="image"
      accessibilityLabel={accessibilityLabel}
      accessibilityIgnoresInvertColors
      resizeMode={resizeMode}
      style={style as FastImageProps['style']}
      onError={onError}
    />
  );
}
