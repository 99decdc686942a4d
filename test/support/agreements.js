import { extractText, getDocumentProxy } from 'unpdf';

export const TERMS = {
  licensorName: "D'Souza & Sons <HUF>",
  licenseeName: 'सीमा पाटील',
  address: 'Flat 4, Palm Court, Indiranagar, Bengaluru 560038',
  rent: '₹25,000',
  deposit: '1,50,000',
  startDate: '2027-01-15',
  termMonths: 11,
  noticeMonths: 1,
  lockInMonths: 3,
  extraClauses: [],
};

/** The text of each of a PDF's pages, on one line. */
export const pagesOfPdf = async (bytes) => {
  const { text } = await extractText(await getDocumentProxy(new Uint8Array(bytes)));
  return text.map((page) => page.replace(/\s+/g, ' '));
};

/** Those of `phrases` that `text` lacks. */
export const missingFrom = (text, phrases) => phrases.filter((phrase) => !text.includes(phrase));
