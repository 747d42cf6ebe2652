/** An affine transformation, with the element names of ISO 32000-1, 8.3.4. */
export interface Matrix {
  a: number;
  b: number;
  c: number;
  d: number;
  e: number;
  f: number;
}

export const IDENTITY_MATRIX: Matrix = { a: 1, b: 0, c: 0, d: 1, e: 0, f: 0 };

/** Returns the identity unless `values` starts with six numbers. */
export function toMatrix(values: readonly unknown[] = []): Matrix {
  const matrix = {
    a: Number(values[0]),
    b: Number(values[1]),
    c: Number(values[2]),
    d: Number(values[3]),
    e: Number(values[4]),
    f: Number(values[5]),
  };
  const { a, b, c, d, e, f } = matrix;
  return Number.isFinite(a + b + c + d + e + f) ? matrix : IDENTITY_MATRIX;
}

/** Returns the transformation that applies `first`, then `second`. */
export function multiplyMatrices(first: Matrix, second: Matrix): Matrix {
  const { a, b, c, d, e, f } = second;
  return {
    a: first.a * a + first.b * c,
    b: first.a * b + first.b * d,
    c: first.c * a + first.d * c,
    d: first.c * b + first.d * d,
    e: first.e * a + first.f * c + e,
    f: first.e * b + first.f * d + f,
  };
}

/** Moves the origin of `matrix` to its point (x, y), so `e` and `f` are that point's image. */
export function translateMatrix({ a, b, c, d, e, f }: Matrix, x: number, y: number): Matrix {
  return { a, b, c, d, e: x * a + y * c + e, f: x * b + y * d + f };
}
