import { buffer } from 'node:stream/consumers';
import PdfDocument from 'pdfkit';
import { DISCLAIMER } from '../../../rules/agreements.js';
import { createTypefaces, unprintableIn } from './typefaces.js';

// In points. `keep` is the room that must be left under a block, so no heading ends a page.
const STYLES = {
  h1: { size: 19, leading: 28, before: 8, keep: 110, bold: true },
  h2: { size: 13, leading: 20, before: 16, keep: 110, bold: true },
  h3: { size: 11.5, leading: 18, before: 12, keep: 110, bold: true },
  p: { size: 10.5, leading: 16, before: 8, keep: 16 },
};
const FOOTER = { size: 8.5, leading: 12 };
const MARGIN = 64;
const INDENT = 26;

/** Fonts differ in height, so each is set on the same baseline, with the same leading. */
const setIn = (pdf, { font, oblique }, { size, leading }) => {
  pdf.font(font, size);
  return { oblique, baseline: -size, lineGap: leading - pdf.currentLineHeight(true) };
};

/** One short piece at a place of its own. It ends at `x` if `toLeft`. */
const printLabel = (pdf, piece, style, { x, y, toLeft }) => {
  const options = { ...setIn(pdf, piece, style), lineBreak: false };
  pdf.text(piece.text, toLeft ? x - pdf.widthOfString(piece.text) : x, y, options);
};

const printLine = (pdf, pieces, style) => {
  if (pieces.length === 0) pdf.y += style.leading;
  pieces.forEach((piece, index) => {
    // Indian scripts reorder their glyphs, so the true text goes with them for copying and search.
    if (piece.script) pdf.markContent('Span', { actual: piece.text });
    pdf.text(piece.text, { ...setIn(pdf, piece, style), continued: index < pieces.length - 1 });
    if (piece.script) pdf.endMarkedContent();
  });
};

const printBlock = (pdf, { style, depth, marker, lines }) => {
  if (pdf.y > MARGIN) {
    pdf.y += style.before;
    // Lines that the writer broke, such as a signature's, stay on one page.
    const height = Math.min(lines.length, 10) * style.leading;
    if (pdf.y + height + style.keep > pdf.page.maxY()) pdf.addPage();
  }
  const start = { x: MARGIN + depth * INDENT, y: pdf.y };
  if (marker) printLabel(pdf, marker, style, { ...start, x: start.x - 7, toLeft: true });
  Object.assign(pdf, start);
  for (const pieces of lines) printLine(pdf, pieces, style);
};

const printFooters = (pdf, pieceOf) => {
  const { count } = pdf.bufferedPageRange();
  for (let page = 0; page < count; page += 1) {
    const { width, height } = pdf.switchToPage(page);
    const y = height - MARGIN + 20;
    const number = pieceOf(`Page ${page + 1} of ${count}`);
    printLabel(pdf, pieceOf(DISCLAIMER), FOOTER, { x: MARGIN, y });
    printLabel(pdf, number, FOOTER, { x: width - MARGIN, y, toLeft: true });
  }
};

/**
 * Gives `{bytes}`, an A4 PDF of an agreement's blocks with the disclaimer on every page, or
 * `{unprintable}`, the characters that no font has.
 */
export const pdfOf = async (blocks) => {
  const piecesOf = createTypefaces();
  const pieceOf = (text) => piecesOf({ text })[0];
  const typeset = blocks.map((block) => {
    const style = STYLES[block.style];
    const styled = (run) => piecesOf({ ...run, bold: run.bold || style.bold });
    return {
      style,
      depth: block.depth,
      marker: block.marker && pieceOf(block.marker),
      lines: block.lines.map((runs) => runs.flatMap(styled)),
    };
  });
  const unprintable = new Set(typeset.flatMap(({ lines }) => lines.flat()).flatMap(unprintableIn));
  if (unprintable.size > 0) return { unprintable: [...unprintable] };

  const pdf = new PdfDocument({
    size: 'A4',
    margin: MARGIN,
    font: null,
    bufferPages: true,
    lang: 'en-IN',
    info: { Title: 'Leave and License Agreement', Creator: 'Pakka' },
  });
  for (const block of typeset) printBlock(pdf, block);
  printFooters(pdf, pieceOf);
  pdf.end();
  return { bytes: await buffer(pdf) };
};
