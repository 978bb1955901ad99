import type { DistanceUnit } from '@vieiro/common/format/createFormatter';

export const MAX_SCALE_BAR_WIDTH_PX = 80;

const ROUND_FACTORS = [5, 3, 2, 1];

const UNITS = {
  km: { small: { unit: 'm', lengthM: 1 }, large: { unit: 'km', lengthM: 1000 } },
  mi: { small: { unit: 'ft', lengthM: 0.3048 }, large: { unit: 'mi', lengthM: 1609.344 } },
} as const;

export interface ScaleBarMeasure {
  value: number;
  unit: 'm' | 'km' | 'ft' | 'mi';
  widthPx: number;
}

/** Returns the longest round distance that fits in MAX_SCALE_BAR_WIDTH_PX. */
export function computeScaleBar(
  metersPerPixel: number,
  distanceUnit: DistanceUnit,
): ScaleBarMeasure {
  const { small, large } = UNITS[distanceUnit];
  const maxLengthM = metersPerPixel * MAX_SCALE_BAR_WIDTH_PX;
  const { unit, lengthM } = maxLengthM >= large.lengthM ? large : small;
  const maxValue = maxLengthM / lengthM;
  const magnitude = 10 ** Math.floor(Math.log10(maxValue));
  const value = magnitude * (ROUND_FACTORS.find((factor) => factor * magnitude <= maxValue) ?? 1);
  return { value, unit, widthPx: (value * lengthM) / metersPerPixel };
}
