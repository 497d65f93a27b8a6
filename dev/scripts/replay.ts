import {readFile} from 'node:fs/promises';
import {writeOperationPdf} from '../pdf/writeOperationPdf';
import {parseArguments} from '../replay/parseArguments';
import {parseTrace} from '../replay/parseTrace';
import {replayTrace} from '../replay/replayTrace';
import {formatSummary, summarizeReplay} from '../replay/summarizeReplay';

async function runReplay() {
  const {tracePath, zone, mode, isJson, pdfPath} = parseArguments(
    process.argv.slice(2),
  );
  const fixes = parseTrace(await readFile(tracePath, 'utf8'));
  const record = await replayTrace({fixes, zone, mode});
  if (pdfPath) {
    await writeOperationPdf(record, pdfPath);
  }
  const summary = summarizeReplay(record);
  console.log(isJson ? JSON.stringify(summary) : formatSummary(summary));
}

runReplay().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
