import type {Page} from '@playwright/test';
import {readFile} from 'node:fs/promises';
import type * as PdfJs from 'pdfjs-dist';
import {prepareZXingModule, readBarcodes} from 'zxing-wasm/reader';

const POINTS_PER_INCH = 72;
const SCAN_RESOLUTION_DPI = 150;

/** The global that pdf.js defines in the browser. */
declare const pdfjsLib: typeof PdfJs;

/** Draws each PDF page in the browser's `page`, and returns it as a PNG file. */
async function rasterizePdf(page: Page, pdfBytes: Uint8Array) {
  // A printed document's content security policy would block the scripts.
  await page.goto('about:blank');
  for (const fileName of ['pdf.worker.mjs', 'pdf.mjs']) {
    await page.addScriptTag({
      type: 'module',
      path: require.resolve(`pdfjs-dist/legacy/build/${fileName}`),
    });
  }
  await page.waitForFunction('window.pdfjsLib && window.pdfjsWorker');

  const dataUrls = await page.evaluate(
    async ({data, scale}) => {
      const pdf = await pdfjsLib.getDocument({data}).promise;
      const urls = [];
      for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber += 1) {
        const pdfPage = await pdf.getPage(pageNumber);
        const viewport = pdfPage.getViewport({scale});
        const canvas = document.createElement('canvas');
        canvas.width = viewport.width;
        canvas.height = viewport.height;
        await pdfPage.render({canvas, viewport}).promise;
        urls.push(canvas.toDataURL());
      }
      return urls;
    },
    {
      data: new Uint8Array(pdfBytes),
      scale: SCAN_RESOLUTION_DPI / POINTS_PER_INCH,
    },
  );
  return dataUrls.map(url => Buffer.from(url.split(',')[1]!, 'base64'));
}

/** Returns the contents of the QR codes of a PDF in reading order. */
export async function decodeQrCodes(
  page: Page,
  pdfBytes: Uint8Array,
): Promise<string[]> {
  // Without `wasmBinary`, zxing-wasm downloads its module.
  const wasmFile = await readFile(
    require.resolve('zxing-wasm/reader/zxing_reader.wasm'),
  );
  prepareZXingModule({
    overrides: {wasmBinary: new Uint8Array(wasmFile).buffer},
  });

  const contents: string[] = [];
  for (const image of await rasterizePdf(page, pdfBytes)) {
    const codes = await readBarcodes(image, {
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
