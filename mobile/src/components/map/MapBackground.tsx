import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View, type ViewProps } from 'react-native';

interface MapBackgroundProps {
  accessibilityLabel: string;
  onPress?: () => void;
  /** Offers zooming as screen reader actions. */
  onZoom?: (levelChange: number) => void;
}

/** The map's text alternative. It lies under the pins, so that they stay separate elements. */
export function MapBackground({ accessibilityLabel, onPress, onZoom }: MapBackgroundProps) {
  const { t } = useTranslation('map');
  const viewProps: ViewProps = {
    accessible: true,
    role: 'img',
    'aria-label': accessibilityLabel,
    accessibilityActions: onZoom && [
      { name: 'zoomIn', label: t('zoomIn') },
      { name: 'zoomOut', label: t('zoomOut') },
    ],
    onAccessibilityAction: ({ nativeEvent }) => {
      if (nativeEvent.actionName === 'zoomIn') onZoom?.(1);
      if (nativeEvent.actionName === 'zoomOut') onZoom?.(-1);
    },
    style: StyleSheet.absoluteFill,
  };
  return onPress ? <Pressable {...viewProps} onPress={onPress} /> : <View {...viewProps} />;
}
