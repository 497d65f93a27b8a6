import './mockNativeLibraries';
import {existsSync, readFileSync, writeFileSync} from 'node:fs';
import {createPdfRenderer} from '../../services/native/pdfRenderer';
import type {PdfRequest} from '../../services/PdfRenderer';
import {MINUTE_MS} from '../builders';
import {htmlToPdf} from './mocks/device';
import {CONTAINER_PATH, STORE_PATH} from './mocks/fileSystem';

const TEMPORARY_PATH = `${CONTAINER_PATH}/generated.pdf`;
const REQUEST: PdfRequest = {
  html: 'first',
  paperSize: {widthPt: 595.28, heightPt: 841.89},
  outputPath: 'temporary/first.pdf',
};

function readOutput(path: string) {
  return readFileSync(`${STORE_PATH}/${path}`, 'utf8');
}

beforeEach(() => {
  htmlToPdf.generatePDF.mockImplementation(async ({html}) => {
    writeFileSync(TEMPORARY_PATH, html);
    return {filePath: TEMPORARY_PATH};
  });
});

afterEach(() => {
  jest.useRealTimers();
});

test('requests white paper of the given size without a margin', async () => {
  await createPdfRenderer().renderPdf(REQUEST);

  expect(htmlToPdf.generatePDF).toHaveBeenCalledWith(
    expect.objectContaining({
      width: 595,
      height: 842,
      bgColor: '#FFFFFF',
      padding: 0,
    }),
  );
});

test('moves the result over an existing output file', async () => {
  const renderer = createPdfRenderer();
  await renderer.renderPdf(REQUEST);

  await renderer.renderPdf({...REQUEST, html: 'second'});

  expect(readOutput(REQUEST.outputPath)).toBe('second');
  expect(existsSync(TEMPORARY_PATH)).toBe(false);
});

test('renders overlapping requests one at a time', async () => {
  const renderer = createPdfRenderer();

  await Promise.all([
    renderer.renderPdf(REQUEST),
    renderer.renderPdf({
      ...REQUEST,
      html: 'second',
      outputPath: 'temporary/second.pdf',
    }),
  ]);

  expect(readOutput('temporary/first.pdf')).toBe('first');
  expect(readOutput('temporary/second.pdf')).toBe('second');
});

test('rejects if the library reports a file that it did not write', async () => {
  htmlToPdf.generatePDF.mockResolvedValue({filePath: TEMPORARY_PATH});

  await expect(createPdfRenderer().renderPdf(REQUEST)).rejects.toMatchObject({
    code: 'ENOENT',
  });
});

test('a request that hangs times out and frees the renderer', async () => {
  jest.useFakeTimers();
  const renderer = createPdfRenderer();
  htmlToPdf.generatePDF.mockReturnValueOnce(new Promise(() => {}));

  const results = Promise.allSettled([
    renderer.renderPdf(REQUEST),
    renderer.renderPdf(REQUEST),
  ]);
  await jest.advanceTimersByTimeAsync(MINUTE_MS);

  expect(await results).toMatchObject([
    {status: 'rejected'},
    {status: 'fulfilled'},
  ]);
});
