import type { Coordinate } from '@vieiro/common/geo/coordinates';
import { SANTIAGO_CATHEDRAL } from '@vieiro/common/geo/outline';
import { buildSketchPath, getSilhouettePath, projectOntoSketch } from '@vieiro/common/geo/sketch';
import type { ReactNode } from 'react';

interface GaliciaSketchProps {
  /** The first line is drawn on top. */
  lines: { points: Coordinate[]; color: string }[];
  size: number;
  landColor?: string;
}

const MIN_LARGE_SIZE = 160;

/** A decorative picture of Galicia with route lines and a dot on Santiago. */
export function GaliciaSketch({ lines, size, landColor }: GaliciaSketchProps): ReactNode {
  const { x, y } = projectOntoSketch(SANTIAGO_CATHEDRAL, size);
  const dotRadius = size >= MIN_LARGE_SIZE ? 7 : 3;
  return (
    <svg width={size} height={size} viewBox={`0 0 ${size} ${size}`} aria-hidden>
      <path d={getSilhouettePath(size)} fill={landColor ?? 'var(--color-surface-variant)'} />
      <g
        fill="none"
        strokeWidth={size >= MIN_LARGE_SIZE ? 3.5 : 2.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        {lines.toReversed().map(({ points, color }, index) => (
          <path key={index} d={buildSketchPath([points], size)} stroke={color} />
        ))}
      </g>
      <g fill="var(--color-highlight)">
        <circle cx={x} cy={y} r={2.2 * dotRadius} opacity={0.3} />
        <circle
          cx={x}
          cy={y}
          r={dotRadius}
          stroke="var(--color-on-highlight)"
          strokeWidth={dotRadius / 3}
        />
      </g>
    </svg>
  );
}
