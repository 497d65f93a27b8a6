import type {PDFPageProxy} from 'pdfjs-dist';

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
