import { randomUUID } from 'node:crypto';
import { open, unlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

/**
 * Lends `work` a place on disk, `{write(stream), read()}`, so that an upload holds no memory while
 * it trickles in or waits. The file has no name, so not even a crash leaves someone's ID behind.
 */
export const withSpool = async (work) => {
  const path = join(tmpdir(), `pakka-${randomUUID()}`);
  const file = await open(path, 'wx+', 0o600);
  const read = async () => {
    const { size } = await file.stat();
    return (await file.read(Buffer.alloc(size), 0, size, 0)).buffer;
  };
  try {
    await unlink(path);
    return await work({ write: (stream) => file.writeFile(stream), read });
  } finally {
    await file.close();
  }
};
