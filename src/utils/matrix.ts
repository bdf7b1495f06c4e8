import { DIRECTIONS, type Direction } from './grading';

type MatrixRow = [number, number, number];

/** Call counts. Rows are the guess and columns the actual direction, both in DIRECTIONS order. */
export type Matrix = [MatrixRow, MatrixRow, MatrixRow];

export const DIRECTION_INDEXES = { bull: 0, flat: 1, bear: 2 } as const;

export interface MatrixCell {
  guess: Direction;
  actual: Direction;
  count: number;
}

export const MINIMUM_MISS_COUNT = 5;

export function createMatrix(): Matrix {
  return [
    [0, 0, 0],
    [0, 0, 0],
    [0, 0, 0],
  ];
}

function addRows(left: MatrixRow, right: MatrixRow): MatrixRow {
  return [left[0] + right[0], left[1] + right[1], left[2] + right[2]];
}

export function addMatrices(left: Matrix, right: Matrix): Matrix {
  return [addRows(left[0], right[0]), addRows(left[1], right[1]), addRows(left[2], right[2])];
}

export function sumRow(row: MatrixRow): number {
  return row[0] + row[1] + row[2];
}

export function sumColumn(matrix: Matrix, columnIndex: 0 | 1 | 2): number {
  return matrix[0][columnIndex] + matrix[1][columnIndex] + matrix[2][columnIndex];
}

export function countCalls(matrix: Matrix): number {
  return sumRow(matrix[0]) + sumRow(matrix[1]) + sumRow(matrix[2]);
}

export function countCorrectCalls(matrix: Matrix): number {
  return matrix[0][0] + matrix[1][1] + matrix[2][2];
}

export function countMisses(matrix: Matrix): number {
  return countCalls(matrix) - countCorrectCalls(matrix);
}

export function listRowCells(matrix: Matrix, guess: Direction): MatrixCell[] {
  const row = matrix[DIRECTION_INDEXES[guess]];
  return DIRECTIONS.map((actual) => ({ guess, actual, count: row[DIRECTION_INDEXES[actual]] }));
}

/**
 * Returns the off-diagonal cell with the highest count, or undefined below MINIMUM_MISS_COUNT
 * misses. A tie goes to the first cell in row-major order.
 */
export function findMostCommonMiss(matrix: Matrix): MatrixCell | undefined {
  if (countMisses(matrix) < MINIMUM_MISS_COUNT) return undefined;
  return DIRECTIONS.flatMap((guess) => listRowCells(matrix, guess))
    .filter(({ guess, actual }) => guess !== actual)
    .reduce((largestCell, cell) => (cell.count > largestCell.count ? cell : largestCell));
}
