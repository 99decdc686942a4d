import { readFile } from 'node:fs/promises';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';

// Unless it is handed its WebAssembly, the library fetches that from a CDN.
const wasm = new URL(import.meta.resolve('zxing-wasm/reader/zxing_reader.wasm'));
prepareZXingModule({ overrides: { wasmBinary: await readFile(wasm) } });

/** The content of each QR code in a JPEG. */
export const qrCodesIn = async (jpeg) =>
  (await readBarcodes(jpeg, { formats: ['QRCode'] })).map(({ text }) => text);
