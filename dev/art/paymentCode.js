import { readFile } from 'node:fs/promises';
import { prepareZXingModule, writeBarcode } from 'zxing-wasm/writer';
import { INK, LEAVES, WHITE } from './colors.js';
import { move, picture, rect, shape, text } from './svg.js';

const [WIDTH, HEIGHT, CODE_SIDE] = [720, 720, 400];

const wasm = new URL(import.meta.resolve('zxing-wasm/writer/zxing_writer.wasm'));
prepareZXingModule({ overrides: { wasmBinary: await readFile(wasm) } });

/** A screenshot of a real QR code that holds `content`, under a `heading`. */
export const drawPaymentCode = async ({ content, heading = 'Scan with any UPI app' }) => {
  const { data, width } = (await writeBarcode(content, { format: 'QRCode' })).symbol;
  const squares = [...data].map((light, at) =>
    light ? '' : `M${at % width} ${Math.floor(at / width)}h1v1h-1Z`,
  );
  const caption = { fill: WHITE, anchor: 'middle' };

  return picture(WIDTH, HEIGHT, [
    rect(0, 0, WIDTH, HEIGHT, LEAVES[0]),
    text(WIDTH / 2, 92, heading, { ...caption, size: 40, bold: true }),
    rect(110, 135, 500, 500, WHITE, 28),
    move(160, 185, shape(squares.join(''), INK), CODE_SIDE / width),
    text(WIDTH / 2, 686, 'SPECIMEN', { ...caption, size: 22 }),
  ]);
};
