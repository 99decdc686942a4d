import { Parser } from 'htmlparser2';

const MARKS = { strong: 'bold', b: 'bold', em: 'italic', i: 'italic' };
const isList = (tag) => tag === 'ol' || tag === 'ul';
// Deeper lists are not indented further, so that a line always has room.
const MAX_DEPTH = 6;

/**
 * A sanitised body as the flat list that both copies are written from. A block is
 * `{style, depth, marker, lines}`: `style` is its heading's tag or `p`, `marker` is the number or
 * bullet that it starts with, if any, and each line is a list of runs, `{text, bold, italic}`.
 */
export const blocksOf = (body) => {
  const blocks = [];
  const lists = [];
  const marks = { bold: 0, italic: 0 };
  let style = 'p';
  let marker;
  let block;

  const write = (text) => {
    if (!block) {
      if (!text.trim()) return;
      block = { style, depth: Math.min(lists.length, MAX_DEPTH), marker, lines: [[]] };
      blocks.push(block);
      marker = undefined;
    }
    block.lines.at(-1).push({ text, bold: marks.bold > 0, italic: marks.italic > 0 });
  };

  const open = (tag, { start = 1 }) => {
    block = undefined;
    style = tag.startsWith('h') ? tag : 'p';
    if (isList(tag)) lists.push({ isNumbered: tag === 'ol', next: Number(start) });
    if (tag === 'li') marker = lists.at(-1)?.isNumbered ? `${lists.at(-1).next++}.` : '•';
  };

  const close = (tag) => {
    block = undefined;
    style = 'p';
    if (isList(tag)) lists.pop();
    if (tag === 'li') marker = undefined;
  };

  new Parser({
    ontext: (text) => write(text.replace(/[\t\n\v\f\r]+/g, ' ')),
    onopentag: (tag, attributes) => {
      if (tag in MARKS) marks[MARKS[tag]] += 1;
      else if (tag === 'br') block?.lines.push([]);
      else open(tag, attributes);
    },
    onclosetag: (tag) => {
      if (tag in MARKS) marks[MARKS[tag]] -= 1;
      else if (tag !== 'br') close(tag);
    },
  }).end(body);
  return blocks;
};

const textOf = (runs) => runs.map(({ text }) => text).join('');

const asPlainText = ({ depth, marker, lines }) => {
  const indent = '    '.repeat(depth);
  const lead = marker ? indent.slice(4) + `${marker} `.padEnd(4) : indent;
  return lead + lines.map(textOf).join(`\n${indent}`).trim();
};

export const plainTextOf = (blocks) => `${blocks.map(asPlainText).join('\n\n')}\n`;
