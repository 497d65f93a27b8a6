import {readFile} from 'node:fs/promises';
import {createCanvas} from '@napi-rs/canvas';
import type {PDFPageProxy} from 'pdfjs-dist';
import {prepareZXingModule, readBarcodes} from 'zxing-wasm/reader';

const POINTS_PER_INCH = 72;
const SCAN_RESOLUTION_DPI = 150;

export async function readPages(bytes: Uint8Array): Promise<PDFPageProxy[]> {
  // pdfjs-dist ships only as an ES module, and the specs run as CommonJS.
  const {getDocument} = await import('pdfjs-dist/legacy/build/pdf.mjs');
  const pdf = await getDocument({data: new Uint8Array(bytes)}).promise;
  return Promise.all(
    Array.from({length: pdf.numPages}, (_, index) => pdf.getPage(index + 1)),
  );
}

/** Returns the text without whitespace, which depends on where lines wrap. */
export async function readText(page: PDFPageProxy): Promise<string> {
  const {items} = await page.getTextContent({disableNormalization: true});
  return removeWhitespace(
    items.map(item => ('str' in item ? item.str : '')).join(''),
  );
}

export function removeWhitespace(text: string): string {
  return text.replace(/\s/g, '');
}

async function rasterizePage(page: PDFPageProxy): Promise<Uint8Array> {
  const viewport = page.getViewport({
    scale: SCAN_RESOLUTION_DPI / POINTS_PER_INCH,
  });
  const canvas = createCanvas(viewport.width, viewport.height);
  await page.render({canvas: canvas as unknown as HTMLCanvasElement, viewport})
    .promise;
  return canvas.encode('png');
}

/** Returns the contents of the QR codes on `pages` in reading order. */
export async function decodeQrCodes(pages: PDFPageProxy[]): Promise<string[]> {
  // Without `wasmBinary`, zxing-wasm downloads its module.
  const wasmFile = await readFile(
    require.resolve('zxing-wasm/reader/zxing_reader.wasm'),
  );
  prepareZXingModule({
    overrides: {wasmBinary: new Uint8Array(wasmFile).buffer},
  });

  const contents: string[] = [];
  for (const page of pages) {
    const codes = await readBarcodes(await rasterizePage(page), {
      formats: ['QRCode'],
    });
    codes.sort(({position: first}, {position: second}) =>
      first.topLeft.y < second.bottomLeft.y &&
      second.topLeft.y < first.bottomLeft.y
        ? first.topLeft.x - second.topLeft.x
        : first.topLeft.y - second.topLeft.y,
    );
    contents.push(...codes.map(code => code.text));
  }
  return contents;
}
