import { estimateLongestWordWidth, useContentWidth, useFontScale } from '../../design-system';

export const GRID_GAP = 10;

/** Returns the width of one tile in a grid of `columnCount` columns. */
export function calculateTileWidth(gridWidth: number, columnCount: number): number {
  return (gridWidth - GRID_GAP * (columnCount - 1)) / columnCount;
}

/** Returns how many tiles fit in a row without breaking a word of any label. */
export function useFittingColumnCount(
  labels: readonly string[],
  fontSize: number,
  nonTextWidth: number,
): number {
  const longestWordWidth = Math.max(0, ...labels.map(estimateLongestWordWidth));
  const minTileWidth = longestWordWidth * fontSize * useFontScale() + nonTextWidth;
  return Math.max(1, Math.floor((useContentWidth() + GRID_GAP) / (minTileWidth + GRID_GAP)));
}
