/** Pin clustering for both maps. */
import type { Coordinate } from '@vieiro/common/geo/coordinates';
import { projectCoordinate, unprojectPoint, WORLD_SIZE } from '@vieiro/common/geo/mercator';
import { getRectCenter, type Point, type Rect } from '@vieiro/common/geo/plane';
import Supercluster from 'supercluster';

import type { MapPin } from '../../native/mapProps';
import { MAX_ZOOM } from './camera';

export const MAX_SYMBOL_COUNT = 90;

const CLUSTER_RADIUS_PX = 44;
/** Pins that are still clustered at the highest zoom are spread on a sunflower spiral. */
const SPIRAL_SPACING_PX = 28;
const GOLDEN_ANGLE = Math.PI * (3 - Math.sqrt(5));

export interface PinSymbol extends Coordinate {
  kind: 'pin';
  key: string;
  pin: MapPin;
}

export interface ClusterSymbol extends Coordinate {
  kind: 'cluster';
  key: string;
  pinCount: number;
  /** The lowest zoom at which the cluster splits. */
  expansionZoom: number;
}

export type MapSymbol = PinSymbol | ClusterSymbol;

export function createPinSymbol(pin: MapPin, { lat, lng }: Coordinate = pin): PinSymbol {
  return { kind: 'pin', key: `pin-${pin.id}`, pin, lat, lng };
}

export class PinIndex {
  private readonly index = new Supercluster<{ pinIndex: number }>({
    extent: WORLD_SIZE,
    radius: CLUSTER_RADIUS_PX,
    maxZoom: MAX_ZOOM,
  });

  constructor(private readonly pins: MapPin[]) {
    this.index.load(
      pins.map(({ lat, lng }, pinIndex) => ({
        type: 'Feature',
        geometry: { type: 'Point', coordinates: [lng, lat] },
        properties: { pinIndex },
      })),
    );
  }

  /**
   * Returns at most MAX_SYMBOL_COUNT symbols, plus the selected pin, which is always last and
   * never hidden by its cluster.
   */
  listSymbols(worldRect: Rect, zoom: number, selectedPin?: MapPin): MapSymbol[] {
    const level = Math.round(zoom);
    const symbols =
      level >= MAX_ZOOM ? this.listSpreadPins(worldRect) : this.listClusters(worldRect, level);
    if (!selectedPin) return symbols;
    const fallback = createPinSymbol(selectedPin);
    const selected = symbols.find(({ key }) => key === fallback.key) ?? fallback;
    return [...symbols.filter((symbol) => symbol !== selected), selected];
  }

  private queryFeatures({ left, top, right, bottom }: Rect, level: number) {
    const southWest = unprojectPoint({ x: left, y: bottom });
    const northEast = unprojectPoint({ x: right, y: top });
    return this.index.getClusters(
      [southWest.lng, southWest.lat, northEast.lng, northEast.lat],
      level,
    );
  }

  private listClusters(worldRect: Rect, level: number): MapSymbol[] {
    const features = this.queryFeatures(worldRect, level);
    if (features.length > MAX_SYMBOL_COUNT) return this.listClusters(worldRect, level - 1);
    return features.map(({ geometry, properties }) => {
      if (!('cluster_id' in properties)) return createPinSymbol(this.pins[properties.pinIndex]!);
      return {
        kind: 'cluster',
        key: `cluster-${properties.cluster_id}`,
        ...toCoordinate(geometry.coordinates),
        pinCount: properties.point_count,
        expansionZoom: Math.min(
          MAX_ZOOM,
          this.index.getClusterExpansionZoom(properties.cluster_id),
        ),
      };
    });
  }

  private listSpreadPins(worldRect: Rect): PinSymbol[] {
    const symbols = this.queryFeatures(worldRect, MAX_ZOOM).flatMap(({ geometry, properties }) => {
      if (!('cluster_id' in properties)) return createPinSymbol(this.pins[properties.pinIndex]!);
      const center = projectCoordinate(toCoordinate(geometry.coordinates));
      return this.index
        .getLeaves(properties.cluster_id, Infinity)
        .map((leaf, index) =>
          createPinSymbol(this.pins[leaf.properties.pinIndex]!, locateOnSpiral(center, index)),
        );
    });
    return selectNearest(symbols, getRectCenter(worldRect));
  }
}

function toCoordinate([lng, lat]: number[]): Coordinate {
  return { lat: lat!, lng: lng! };
}

function locateOnSpiral(center: Point, index: number): Coordinate {
  const radius = (SPIRAL_SPACING_PX * Math.sqrt(index + 0.5)) / 2 ** MAX_ZOOM;
  return unprojectPoint({
    x: center.x + radius * Math.cos(index * GOLDEN_ANGLE),
    y: center.y + radius * Math.sin(index * GOLDEN_ANGLE),
  });
}

function selectNearest(symbols: PinSymbol[], center: Point): PinSymbol[] {
  return symbols
    .map((symbol) => {
      const { x, y } = projectCoordinate(symbol);
      return { symbol, distance: Math.hypot(x - center.x, y - center.y) };
    })
    .sort((first, second) => first.distance - second.distance)
    .slice(0, MAX_SYMBOL_COUNT)
    .map(({ symbol }) => symbol);
}

export function getSymbolRadius(symbol: MapSymbol, isSelected: boolean): number {
  if (symbol.kind === 'pin') return isSelected ? 21 : 14;
  return 13 + 2 * String(symbol.pinCount).length;
}
