import { encode } from 'uqr';

export interface QrCodeShape {
  /** Modules along one edge, without the quiet zone. */
  moduleCount: number;
  /** An SVG path of the dark modules, one unit per module. */
  path: string;
}

/** Uses the lowest error correction: a screen is never damaged, and larger modules scan better. */
export function createQrCodeShape(text: string): QrCodeShape {
  const { size, data } = encode(text, { ecc: 'L', boostEcc: true, border: 0 });
  const squares = data.flatMap((row, rowIndex) =>
    row.map((isDark, columnIndex) => (isDark ? `M${columnIndex} ${rowIndex}h1v1h-1z` : '')),
  );
  return { moduleCount: size, path: squares.join('') };
}
