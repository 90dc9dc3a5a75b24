import jsQR from 'jsqr';
import { PNG } from 'pngjs';

/** Returns the text of the QR code in a PNG image, or undefined when none can be read. */
export function decodeQrCode(pngBytes: Buffer): string | undefined {
  const { data, width, height } = PNG.sync.read(pngBytes);
  return jsQR(new Uint8ClampedArray(data), width, height)?.data;
}
