import type { PageGeometry } from '../pageAttributes';
import type { Matrix } from './matrix';

/** The page as displayed: cropped, rotated, and with the origin at the top left. */
export interface PageView {
  width: number;
  height: number;
  /** From default user space to the displayed page. */
  matrix: Matrix;
}

export function getPageView(
  { left, bottom, right, top, rotation }: PageGeometry,
  extraRotation = 0,
): PageView {
  const uprightSize = { width: right - left, height: top - bottom };
  const turnedSize = { width: top - bottom, height: right - left };
  switch ((rotation + extraRotation) % 360) {
    case 0:
      return { ...uprightSize, matrix: { a: 1, b: 0, c: 0, d: -1, e: -left, f: top } };
    case 90:
      return { ...turnedSize, matrix: { a: 0, b: 1, c: 1, d: 0, e: -bottom, f: -left } };
    case 180:
      return { ...uprightSize, matrix: { a: -1, b: 0, c: 0, d: 1, e: right, f: -bottom } };
    default:
      return { ...turnedSize, matrix: { a: 0, b: -1, c: -1, d: 0, e: top, f: right } };
  }
}

/** Converts a displayed y coordinate to user space. On a turned page it is not a y coordinate. */
export function toUserSpaceY({ matrix }: PageView, y: number): number | undefined {
  return matrix.d === 0 ? undefined : (y - matrix.f) / matrix.d;
}
