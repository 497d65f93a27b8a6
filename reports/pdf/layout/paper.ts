import type {PaperSize} from '../../../services/PdfRenderer';

const A4: PaperSize = {widthPt: 595, heightPt: 842};
const US_LETTER: PaperSize = {widthPt: 612, heightPt: 792};

const US_LETTER_COUNTRY_CODES =
  'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ');

export function getPaperSize(countryCode: string): PaperSize {
  return US_LETTER_COUNTRY_CODES.includes(countryCode) ? US_LETTER : A4;
}
