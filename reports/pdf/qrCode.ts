import QRCode, {type BitMatrix} from 'qrcode';
import type {Block} from './layout/blocks';
import {html} from './layout/html';
import {QR_CODE_SIZE_PT} from './layout/styles';

/** Of the eight masks, it has the lowest mean penalty score for geo URIs. */
const MASK_PATTERN = 2;

/** Returns an SVG path with one rectangle per horizontal run of dark modules. */
function createModulePath({size, data}: BitMatrix): string {
  let path = '';
  for (let row = 0; row < size; row += 1) {
    let runLength = 0;
    for (let column = 0; column <= size; column += 1) {
      if (column < size && data[row * size + column]) {
        runLength += 1;
      } else if (runLength > 0) {
        path += `M${column} ${row}v1h-${runLength}v-1z`;
        runLength = 0;
      }
    }
  }
  return path;
}

export function createQrCode(content: string): Block {
  return () => {
    // One segment and a fixed mask skip the library's two searches, for the
    // shortest encoding and the best of eight masks, which take most of its time.
    const {modules} = QRCode.create([{data: content}], {
      maskPattern: MASK_PATTERN,
    });
    return {
      markup: html`<svg viewBox="0 0 ${modules.size} ${modules.size}">
        <path d="${createModulePath(modules)}" />
      </svg>`,
      heightPt: QR_CODE_SIZE_PT,
    };
  };
}
