/** Pin clustering for both maps. */
import type { Coordinate } from '@vieiro/common/geo/coordinates';
import { projectCoordinate, unprojectPoint, WORLD_SIZE } from '@vieiro/common/geo/mercator';
import {
  clampValue,
  computeBounds,
  containsPoint,
  containsRect,
  expandRect,
  getRectCenter,
  type Point,
  type Rect,
} from '@vieiro/common/geo/plane';
import Supercluster from 'supercluster';

import type { MapPin } from '../../native/mapProps';
import { MAX_ZOOM, type Camera } from './camera';

const MAX_SYMBOL_COUNT = 90;
export const PIN_RADIUS_PX = 14;

const CLUSTER_RADIUS_PX = 44;
/** A level is indexed this far beyond the requested area, so that a pan can reuse it. */
const INDEX_MARGIN_PX = 600;
/** The size that a cluster's pins span after it is pressed. */
const EXPANDED_SPAN_PX = 220;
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
  /** The pin whose icon stands for the cluster; null if the pins have no rank. */
  leadingPin: MapPin | null;
  listPins: () => MapPin[];
}

export type MapSymbol = PinSymbol | ClusterSymbol;

interface LevelIndex {
  worldRect: Rect;
  clusters: Supercluster<{ pin: MapPin }>;
}

/**
 * Clusters one zoom level at a time, near the requested area. Without a JIT, clustering every
 * level of 8,000 pins in advance takes most of a second.
 */
export class PinIndex {
  private readonly points: Point[];
  private readonly indexesByLevel = new Map<number, LevelIndex>();

  constructor(private readonly pins: MapPin[]) {
    this.points = pins.map(projectCoordinate);
  }

  /**
   * Returns at most MAX_SYMBOL_COUNT symbols, plus the selected pin, which is always last and
   * never hidden by its cluster.
   */
  listSymbols(worldRect: Rect, zoom: number, selectedPin?: MapPin): MapSymbol[] {
    const level = Math.round(zoom);
    const symbols =
      level >= MAX_ZOOM
        ? selectNearest(this.querySymbols(worldRect, MAX_ZOOM).flatMap(spreadPins), worldRect)
        : this.queryWithinLimit(worldRect, level);
    if (!selectedPin) return symbols;
    const fallback = createPinSymbol(selectedPin);
    const selected = symbols.find(({ key }) => key === fallback.key) ?? fallback;
    return [...symbols.filter((symbol) => symbol !== selected), selected];
  }

  private queryWithinLimit(worldRect: Rect, level: number): MapSymbol[] {
    const symbols = this.querySymbols(worldRect, level);
    return symbols.length > MAX_SYMBOL_COUNT
      ? this.queryWithinLimit(worldRect, level - 1)
      : symbols;
  }

  private querySymbols(worldRect: Rect, level: number): MapSymbol[] {
    const { clusters } = this.getLevelIndex(worldRect, level);
    const southWest = unprojectPoint({ x: worldRect.left, y: worldRect.bottom });
    const northEast = unprojectPoint({ x: worldRect.right, y: worldRect.top });
    return clusters
      .getClusters([southWest.lng, southWest.lat, northEast.lng, northEast.lat], level)
      .map(({ geometry, properties }) => {
        if (!('cluster_id' in properties)) return createPinSymbol(properties.pin);
        const clusterId = properties.cluster_id;
        const listPins = () =>
          clusters.getLeaves(clusterId, Infinity).map((leaf) => leaf.properties.pin);
        return {
          kind: 'cluster',
          key: `cluster-${clusterId}`,
          lat: geometry.coordinates[1]!,
          lng: geometry.coordinates[0]!,
          pinCount: properties.point_count,
          leadingPin: this.pins[0]?.rank === undefined ? null : findLeadingPin(listPins()),
          listPins,
        };
      });
  }

  private getLevelIndex(requestedRect: Rect, level: number): LevelIndex {
    const cached = this.indexesByLevel.get(level);
    if (cached && containsRect(cached.worldRect, requestedRect)) return cached;

    const worldRect = expandRect(requestedRect, INDEX_MARGIN_PX / 2 ** level);
    const clusters = new Supercluster<{ pin: MapPin }>({
      extent: WORLD_SIZE,
      radius: CLUSTER_RADIUS_PX,
      minZoom: level,
      maxZoom: level,
    }).load(
      this.pins
        .filter((_, index) => containsPoint(worldRect, this.points[index]!))
        .map((pin) => ({
          type: 'Feature',
          geometry: { type: 'Point', coordinates: [pin.lng, pin.lat] },
          properties: { pin },
        })),
    );
    this.indexesByLevel.set(level, { worldRect, clusters });
    return { worldRect, clusters };
  }
}

function findLeadingPin(pins: MapPin[]): MapPin {
  return pins.reduce((leading, pin) => ((pin.rank ?? 0) < (leading.rank ?? 0) ? pin : leading));
}

function createPinSymbol(pin: MapPin, { lat, lng }: Coordinate = pin): PinSymbol {
  return { kind: 'pin', key: `pin-${pin.id}`, pin, lat, lng };
}

function spreadPins(symbol: MapSymbol): PinSymbol[] {
  if (symbol.kind === 'pin') return [symbol];
  const center = projectCoordinate(symbol);
  return symbol.listPins().map((pin, index) => {
    const radius = (SPIRAL_SPACING_PX * Math.sqrt(index + 0.5)) / 2 ** MAX_ZOOM;
    const x = center.x + radius * Math.cos(index * GOLDEN_ANGLE);
    const y = center.y + radius * Math.sin(index * GOLDEN_ANGLE);
    return createPinSymbol(pin, unprojectPoint({ x, y }));
  });
}

function selectNearest(symbols: PinSymbol[], worldRect: Rect): PinSymbol[] {
  const center = getRectCenter(worldRect);
  return symbols
    .map((symbol) => {
      const { x, y } = projectCoordinate(symbol);
      return { symbol, distance: Math.hypot(x - center.x, y - center.y) };
    })
    .sort((first, second) => first.distance - second.distance)
    .slice(0, MAX_SYMBOL_COUNT)
    .map(({ symbol }) => symbol);
}

/** Returns the camera at which `cluster` splits, at least one level above `currentZoom`. */
export function computeExpandedCamera(cluster: ClusterSymbol, currentZoom: number): Camera {
  const bounds = computeBounds(cluster.listPins().map(projectCoordinate));
  const span = Math.max(bounds.right - bounds.left, bounds.bottom - bounds.top);
  const zoom = clampValue(Math.log2(EXPANDED_SPAN_PX / span), currentZoom + 1, MAX_ZOOM);
  return { ...getRectCenter(bounds), zoom };
}

export function getSymbolRadius(symbol: MapSymbol, isSelected: boolean): number {
  if (symbol.kind === 'pin') return isSelected ? 21 : PIN_RADIUS_PX;
  if (symbol.leadingPin) return 21;
  return 13 + 2 * String(symbol.pinCount).length;
}
