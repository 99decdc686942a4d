import { resolve } from 'node:path';
import { Disk } from 'flydrive';
import { FSDriver } from 'flydrive/drivers/fs';

/** Where pictures are kept: a folder, or any store that speaks the S3 protocol. */
export const openDisk = async ({ mediaDir, s3 }) => {
  const visibility = 'private';
  if (!s3) return new Disk(new FSDriver({ location: resolve(mediaDir), visibility }));

  // The protocol's client is large, so a server that keeps a folder never loads it.
  const { S3Driver } = await import('flydrive/drivers/s3');
  const requestHandler = { connectionTimeout: 5000, socketTimeout: 20_000 };
  return new Disk(
    new S3Driver({ ...s3, visibility, requestHandler, forcePathStyle: true, supportsACL: false }),
  );
};
