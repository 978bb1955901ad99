import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, ClipPath, Defs, Ellipse, G, Path, Rect } from 'react-native-svg';
import { useTheme } from '../../styles/theme';

/** A stone waymark on a path through hills. Its tile carries `Icon`. */
export function WaymarkDrawing({ Icon }: { Icon: LucideIcon }): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Svg width={220} height={150}>
        <Defs>
          <ClipPath id="waymarkFrame">
            <Ellipse cx={110} cy={75} rx={110} ry={75} />
          </ClipPath>
        </Defs>
        <G clipPath="url(#waymarkFrame)">
          <Rect width={220} height={150} fill={colors.accentSoft} />
          <Circle cx={62} cy={46} r={15} fill={colors.highlight} />
          <Path d="M0 86Q40 52 88 76T220 58V150H0Z" fill={colors.accent} opacity={0.25} />
          <Path d="M0 104Q52 78 116 98T220 92V150H0Z" fill={colors.accent} opacity={0.4} />
          <Path
            d="M48 150Q104 122 70 108Q52 98 74 91H80Q68 99 90 106Q134 122 112 150Z"
            fill={colors.background}
          />
          <Path d="M126 136L131 48Q152 38 173 48L178 136Z" fill={colors.surface} />
          <Path d="M173 48L181 54L186 132L178 136Z" fill={colors.border} />
          <Rect x={136} y={56} width={32} height={32} rx={6} fill={colors.hero} />
          <Path
            d="M164 106H141M149 98L141 106L149 114"
            stroke={colors.highlight}
            strokeWidth={4}
            strokeLinecap="round"
            strokeLinejoin="round"
            fill="none"
          />
        </G>
      </Svg>
      <View style={styles.icon}>
        <Icon size={20} color={colors.highlight} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ icon: { position: 'absolute', left: 142, top: 62 } });
