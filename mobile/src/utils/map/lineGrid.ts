import { interpolateValue, type Point, type Rect, type Size } from '@vieiro/common/geo/plane';

const CELL_SIZE_PX = 4;

function toCellIndex(pixels: number): number {
  return Math.max(0, Math.floor(pixels / CELL_SIZE_PX));
}

/** A raster of the cells that lines pass through, for measuring how much line a label hides. */
export class LineGrid {
  private readonly columnCount: number;
  private readonly cells: Uint8Array;

  /** Every point of `lines` must lie within `size`. */
  constructor(lines: Point[][], size: Size) {
    this.columnCount = toCellIndex(size.width) + 1;
    this.cells = new Uint8Array(this.columnCount * (toCellIndex(size.height) + 1));
    for (const points of lines) {
      for (let index = 1; index < points.length; index++) {
        this.markSegment(points[index - 1]!, points[index]!);
      }
    }
  }

  countCells({ left, top, right, bottom }: Rect): number {
    const firstColumn = toCellIndex(left);
    const lastColumn = toCellIndex(right);
    let cellCount = 0;
    for (let row = toCellIndex(top); row <= toCellIndex(bottom); row++) {
      for (let column = firstColumn; column <= lastColumn; column++) {
        cellCount += this.cells[row * this.columnCount + column] ?? 0;
      }
    }
    return cellCount;
  }

  private markSegment(from: Point, to: Point): void {
    const stepCount = Math.ceil(Math.hypot(to.x - from.x, to.y - from.y) / CELL_SIZE_PX);
    for (let step = 0; step < stepCount; step++) {
      const column = toCellIndex(interpolateValue(from.x, to.x, step / stepCount));
      const row = toCellIndex(interpolateValue(from.y, to.y, step / stepCount));
      this.cells[row * this.columnCount + column] = 1;
    }
  }
}
