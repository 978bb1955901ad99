import type { ResourceType } from '@vieiro/common/api/types';
import { adaptColor, type Palette } from '@vieiro/common/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';
import { useTheme } from '../../styles/theme';
import { TYPE_STYLES } from './resourceStyle';

/** A motif stands on the origin and is about 100 units tall. */
interface MotifProps {
  color: string;
  colors: Palette;
}

function House({ color, colors }: MotifProps): ReactNode {
  return (
    <>
      <Rect x={26} y={-92} width={12} height={24} fill={colors.border} />
      <Rect x={-56} y={-58} width={112} height={58} fill={colors.surface} />
      <Path d="M-66 -56L-44 -84H44L66 -56Z" fill={color} />
      <Path d="M-11 0V-24A11 11 0 0 1 11 -24V0Z" fill={color} />
      <Path d="M-44 -42h18v18h-18zM26 -42h18v18h-18z" fill={colors.highlight} />
      <Path
        d="M-35 -42v18M35 -42v18M-44 -33h18M26 -33h18"
        stroke={colors.surface}
        strokeWidth={2}
      />
    </>
  );
}

function Granary({ color, colors }: MotifProps): ReactNode {
  return (
    <>
      <Path d="M-50 0l3-24h8l3 24zM-7 0l3-24h8l3 24zM36 0l3-24h8l3 24z" fill={colors.surface} />
      <Rect x={-54} y={-66} width={108} height={38} fill={colors.surface} />
      <Rect x={-62} y={-30} width={124} height={7} rx={3} fill={colors.border} />
      <Path
        d="M-44 -58v22m11-22v22m11-22v22m11-22v22M11 -58v22m11-22v22m11-22v22m11-22v22"
        stroke={color}
        strokeWidth={4}
        strokeLinecap="round"
      />
      <Path d="M-48 -82v-18m-6 6h12M48 -82v-12" stroke={colors.surface} strokeWidth={4} />
      <Path d="M-64 -64L-52 -84H52L64 -64Z" fill={color} />
    </>
  );
}

function WaysideCross({ color, colors }: MotifProps): ReactNode {
  return (
    <>
      <Path d="M-42 0v-10h12v-10h14v-12h32v12h14v10h12v10z" fill={colors.surface} />
      <Path d="M-30 -10h60M-16 -20h32" stroke={colors.border} strokeWidth={2} />
      <Path d="M-6 -32l2-40h8l2 40zM-11 -78h22l-4 7h-14z" fill={color} />
      <Path d="M0 -78v-34m-15 13h30" stroke={color} strokeWidth={7} strokeLinecap="round" />
    </>
  );
}

function Fountain({ color, colors }: MotifProps): ReactNode {
  return (
    <>
      <Path d="M-36 0V-62A36 30 0 0 1 36 -62V0Z" fill={colors.surface} />
      <Circle cy={-96} r={6} fill={colors.surface} />
      <Path
        d="M0 -54l-16-12m16 12l-9-19m9 19v-22m0 22l9-19m-9 19l16-12"
        stroke={colors.highlight}
        strokeWidth={3}
        strokeLinecap="round"
      />
      <Path d="M0 -44v22" stroke={color} strokeWidth={5} strokeLinecap="round" />
      <Ellipse cy={-22} rx={50} ry={6} fill={color} />
      <Path d="M-54 -22h108l-6 22h-96z" fill={colors.border} />
    </>
  );
}

function Clinic({ color, colors }: MotifProps): ReactNode {
  return (
    <>
      <Path d="M-64 0V-48h34V-84h60V-48h34V0z" fill={colors.surface} />
      <Path d="M-68 -48h38M-34 -84h68M30 -48h38" stroke={color} strokeWidth={6} />
      <Path d="M0 -72v28m-14-14h28" stroke={color} strokeWidth={9} />
      <Path d="M-12 0v-28h24v28z" fill={color} />
      <Path d="M-54 -34h16v16h-16zM38 -34h16v16h-16z" fill={colors.highlight} />
    </>
  );
}

const MOTIFS: Record<ResourceType, (props: MotifProps) => ReactNode> = {
  hostel: House,
  lodging: House,
  food: Granary,
  attraction: WaysideCross,
  amenity: Fountain,
  health: Clinic,
  emergency: Clinic,
};

/** The header of a resource without photos: hills and a motif for its type. It fills its parent. */
export function ResourceDrawing({ type }: { type: ResourceType }): ReactNode {
  const { colors, scheme } = useTheme();
  const color = adaptColor(TYPE_STYLES[type].color, scheme);
  const Motif = MOTIFS[type];
  return (
    <View aria-hidden style={[styles.fill, { backgroundColor: colors.accentSoft }]}>
      <Svg width="100%" height="100%" viewBox="0 0 390 270" preserveAspectRatio="xMidYMax slice">
        <Circle cx={108} cy={122} r={19} fill={colors.highlight} />
        <Path
          d="M0 170Q60 132 130 160T270 140T390 150V270H0Z"
          fill={colors.accent}
          opacity={0.18}
        />
        <Path d="M0 190Q90 160 190 186T390 168V270H0Z" fill={colors.accent} opacity={0.24} />
        <Path d="M0 226Q120 196 230 210T390 204V270H0Z" fill={colors.accent} opacity={0.36} />
        <Path
          d="M70 270Q170 246 196 218H216Q200 250 150 270Z"
          fill={colors.background}
          opacity={0.7}
        />
        <G fill={colors.hero}>
          <Path d="M52 216v-22M322 212v-26M346 212v-16" stroke={colors.hero} strokeWidth={4} />
          <Circle cx={52} cy={186} r={15} />
          <Circle cx={322} cy={176} r={19} />
          <Circle cx={346} cy={190} r={12} />
        </G>
        <G transform="translate(206 219)">
          <Motif color={color} colors={colors} />
        </G>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
