import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import { after, test } from 'node:test';
import sharp from 'sharp';
import { MAX_UPLOAD_BYTES, PURPOSES, thumbnailOf } from '../../rules/media.js';
import { DAY } from '../../rules/time.js';
import { unavailable } from '../../server/src/core/errors.js';
import { ok, refused } from '../support/client.js';
import { listingBody, postListing } from '../support/listings.js';
import { asUpload, plainPicture } from '../support/pictures.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
after(server.stop);
const lata = await server.landlord('Lata Joshi');
const sam = await server.signUp('Sam Dsouza');

const filesOf = async (url) =>
  (await readdir(server.mediaDir, { recursive: true }))
    .filter((path) => path.includes(url.split('/').at(-1)))
    .map((path) => `${server.mediaDir}/${path}`);

for (const purpose of Object.keys(PURPOSES)) {
  test(`a sideways ${purpose} upload is stored upright, with no metadata`, async () => {
    const sideways = await plainPicture({ width: 400, height: 200 })
      .withMetadata({ orientation: 6 })
      .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '18/1 33/1 0/1' } })
      .jpeg()
      .toBuffer();
    const files = await filesOf(await lata.upload(purpose, sideways));

    assert.equal(files.length, 2);
    for (const file of files) {
      const { width, height, exif, orientation } = await sharp(file).metadata();
      assert.deepEqual([width, height, exif, orientation], [200, 400, undefined, undefined]);
    }
  });
}

test('a large photo gets a display size and a thumbnail', async () => {
  const url = await lata.upload(
    'photo',
    await plainPicture({ width: 4000, height: 3000 }).png().toBuffer(),
  );
  const widthOf = async (path) => (await sharp(await ok(lata.get(path))).metadata()).width;
  assert.deepEqual([await widthOf(url), await widthOf(thumbnailOf(url))], [1600, 640]);
});

test('even the busiest picture has a thumbnail of at most 25 KB', async () => {
  const raw = { width: 400, height: 400, channels: 3 };
  const noise = sharp(randomBytes(400 * 400 * 3), { raw })
    .resize(800)
    .jpeg();
  const url = await lata.upload('photo', await noise.toBuffer());
  assert.ok((await ok(lata.get(thumbnailOf(url)))).length <= 25_000);
});

test('what is not a whole photo is refused by its field', async () => {
  const whole = await plainPicture({ width: 900, height: 900 }).jpeg().toBuffer();
  const svg = '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>';
  for (const bytes of ['', 'hello', svg, whole.subarray(0, whole.length / 2)]) {
    assert.ok((await refused(lata.post('/media', asUpload(bytes)), 422)).fields.file);
  }
  assert.ok((await refused(lata.post('/media', { file: 'x' }), 422)).fields.file);
  await refused(lata.post('/media', asUpload(Buffer.alloc(MAX_UPLOAD_BYTES + 1))), 413);
});

test('a photo is public only while a published record shows it', async () => {
  const { id, photos } = await postListing(server, lata, { draft: true });
  await ok(lata.get(photos[0]));
  await refused(sam.get(photos[0]), 404);
  await refused(server.nobody.get(photos[0]), 401);

  await ok(lata.post(`/listings/${id}/publish`));
  await server.jobsDone();
  await ok(server.nobody.get(photos[0]));

  await ok(lata.delete(`/listings/${id}`));
  await refused(server.nobody.get(photos[0]), 401);
});

test("a record takes only its sender's own uploads of the right purpose", async () => {
  for (const url of [await sam.upload(), await lata.upload('kyc'), 'https://example.com/a.jpg']) {
    const body = await listingBody(lata, { photos: [url] });
    assert.ok((await refused(lata.post('/listings', body), 422)).fields.photos);
  }
});

test('an upload that is never attached is erased after 7 days', async () => {
  const abandonedId = await sam.upload('kyc');
  const { photos } = await postListing(server, lata);
  await server.advance(6 * DAY);
  assert.equal((await filesOf(abandonedId)).length, 2);

  await server.advance(2 * DAY);
  assert.deepEqual(await filesOf(abandonedId), []);
  await ok(server.nobody.get(photos[0]));
});

test('an upload that the store took only half of is erased later', async (t) => {
  const { disk } = server.parts;
  const put = disk.put.bind(disk);
  let written;
  const putThenFail = async (key, bytes) => {
    await put((written = key), bytes);
    throw unavailable('unavailable', 'The store is down.');
  };
  t.mock.method(disk, 'put', putThenFail, { times: 1 });
  await assert.rejects(sam.upload('kyc'), /503/);
  assert.equal((await filesOf(written)).length, 1);

  await server.advance(8 * DAY);
  assert.deepEqual(await filesOf(written), []);
});
