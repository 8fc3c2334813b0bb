import qrcode from 'qrcode-generator';
import { utf8 } from './plainText';

/** Scanners need this many white modules all round. */
const QUIET_ZONE = 4;

export interface QrDrawing {
  /** The side in modules, quiet zone included. */
  side: number;
  /** An SVG path of the dark modules. */
  path: string;
}

export function drawQr(payload: string): QrDrawing {
  const code = qrcode(0, 'M');
  // The library writes one byte for each character, so it is given one character for each UTF-8 byte.
  code.addData(String.fromCharCode(...utf8(payload)));
  code.make();
  const count = code.getModuleCount();
  let path = '';
  for (let row = 0; row < count; row++) {
    for (let column = 0; column < count; column++) {
      if (code.isDark(row, column)) path += `M${column + QUIET_ZONE} ${row + QUIET_ZONE}h1v1h-1z`;
    }
  }
  return { side: count + 2 * QUIET_ZONE, path };
}
