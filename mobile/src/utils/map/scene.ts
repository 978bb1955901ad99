/** Lays out everything that the offline map draws for one frame, in frame pixels. */
import type { Coordinate } from '@vieiro/common/geo/coordinates';
import { containsPoint, createSquare, type Point, type Rect } from '@vieiro/common/geo/plane';

import type { MapInsets, MapPin, MapTown } from '../../native/mapProps';
import { computeCornerRect } from './camera';
import { getSymbolRadius, type MapSymbol, type PinIndex } from './clusters';
import { projectOntoFrame, type Frame } from './frame';
import { placeTowns, type PlacedTown } from './labels';
import type { LineGroup } from './paths';
import { MAX_SCALE_BAR_WIDTH_PX } from './scaleBar';

const POSITION_CLEARANCE_PX = 12;
const SCALE_BAR_AREA = { width: MAX_SCALE_BAR_WIDTH_PX + 20, height: 36 };

export interface PlacedSymbol {
  symbol: MapSymbol;
  point: Point;
  isSelected: boolean;
  isOnScreen: boolean;
}

export function placeSymbols(index: PinIndex, frame: Frame, selectedPin?: MapPin): PlacedSymbol[] {
  return index
    .listSymbols(frame.worldRect, frame.zoom, selectedPin)
    .map((symbol) => {
      const point = projectOntoFrame(symbol, frame);
      const isSelected = symbol.kind === 'pin' && symbol.pin === selectedPin;
      return { symbol, point, isSelected, isOnScreen: containsPoint(frame.viewport, point) };
    })
    .filter(({ point }) => containsPoint(frame.bounds, point));
}

function listOverlays(viewport: Rect, insets: MapInsets): Rect[] {
  const { left, top, right, bottom } = viewport;
  const baseline = bottom - insets.bottom;
  return [
    { left, top, right, bottom: top + insets.top },
    { left, top: baseline, right, bottom },
    { left, top: baseline - SCALE_BAR_AREA.height, right: left + SCALE_BAR_AREA.width, bottom },
    computeCornerRect(viewport, insets),
  ];
}

interface TownSurroundings {
  lineGroups: LineGroup[];
  symbols: PlacedSymbol[];
  insets: MapInsets;
  position?: Coordinate | null;
}

export function placeTownsInScene(
  towns: MapTown[],
  frame: Frame,
  { lineGroups, symbols, insets, position }: TownSurroundings,
): PlacedTown[] {
  const symbolRects = symbols.map(({ symbol, point, isSelected }) =>
    createSquare(point, getSymbolRadius(symbol, isSelected)),
  );
  if (position) {
    symbolRects.push(createSquare(projectOntoFrame(position, frame), POSITION_CLEARANCE_PX));
  }
  return placeTowns(towns, frame, {
    symbols: symbolRects,
    overlays: listOverlays(frame.viewport, insets),
    lines: lineGroups.flatMap(({ parts }) => parts),
  });
}
