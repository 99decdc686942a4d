import { INK, LEAVES, WHITE } from './colors.js';
import { dot, picture, rect, text } from './svg.js';

const WIDTH = 540;
const LINE_HEIGHT = 30;

const wrap = (words) => words.match(/\S.{0,29}(?=\s|$)/g);

/** A screenshot of a chat with `sender`. The `messages` alternate, theirs first. */
export const drawChatScreenshot = ({ sender, messages }) => {
  let top = 120;
  const bubbles = messages.map((words, index) => {
    const lines = wrap(words);
    const [x, y] = [index % 2 ? 110 : 20, top];
    const height = lines.length * LINE_HEIGHT + 22;
    top += height + 16;
    return [
      rect(x, y, 410, height, index % 2 ? '#d7f3cf' : WHITE, 14),
      lines.map((line, row) =>
        text(x + 16, y + 33 + row * LINE_HEIGHT, line, { size: 22, fill: INK }),
      ),
    ];
  });

  return picture(WIDTH, 720, [
    rect(0, 0, WIDTH, 720, '#e9e2d7'),
    rect(0, 0, WIDTH, 96, LEAVES[0]),
    dot(52, 48, 26, LEAVES[2]),
    text(96, 57, sender, { size: 25, fill: WHITE, bold: true }),
    bubbles,
    text(WIDTH / 2, 696, 'SPECIMEN', { size: 18, fill: INK, anchor: 'middle' }),
  ]);
};
