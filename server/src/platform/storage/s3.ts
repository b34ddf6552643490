import { createReadStream } from 'node:fs';
import type { Readable } from 'node:stream';
import {
  DeleteObjectCommand,
  GetObjectCommand,
  HeadObjectCommand,
  NoSuchKey,
  NotFound,
  paginateListObjectsV2,
  S3Client,
} from '@aws-sdk/client-s3';
import { Upload } from '@aws-sdk/lib-storage';
import type { Config } from '../config.ts';
import { checkedKey, isKey, type Storage } from './storage.ts';

/** Objects in a bucket of an S3-compatible store. The bucket is ours alone. */
export function s3Storage(settings: NonNullable<Config['s3']>): Storage {
  const { endpoint, region, accessKeyId, secretAccessKey } = settings;
  const client = new S3Client({
    endpoint,
    region,
    credentials: { accessKeyId, secretAccessKey },
    // Self-hosted stores have no host name per bucket, and many lack the newer checksums.
    forcePathStyle: true,
    requestChecksumCalculation: 'WHEN_REQUIRED',
    responseChecksumValidation: 'WHEN_REQUIRED',
    maxAttempts: 2,
    requestHandler: {
      connectionTimeout: 3_000,
      socketTimeout: 60_000,
      // A paused video holds its connection, and must not make others wait for one.
      httpAgent: { maxSockets: Infinity },
      httpsAgent: { maxSockets: Infinity },
    },
  });
  const object = (key: string): { Bucket: string; Key: string } => ({
    Bucket: settings.bucket,
    Key: checkedKey(key),
  });

  return {
    async put(key, source) {
      const params = {
        ...object(key),
        Body: typeof source === 'string' ? createReadStream(source) : source,
      };
      // One part at a time keeps an upload's memory near 5 MB.
      await new Upload({ client, params, queueSize: 1 }).done();
    },

    async read(key, range) {
      const reply = await client
        .send(
          new GetObjectCommand({
            ...object(key),
            Range: range && `bytes=${range.start}-${range.end}`,
          }),
        )
        .catch(ignoreMissing);
      return (
        reply && {
          body: reply.Body as Readable,
          length: reply.ContentLength ?? 0,
        }
      );
    },

    async size(key) {
      const reply = await client
        .send(new HeadObjectCommand(object(key)))
        .catch(ignoreMissing);
      return reply?.ContentLength;
    },

    async delete(key) {
      await client.send(new DeleteObjectCommand(object(key)));
    },

    async *list() {
      const pages = paginateListObjectsV2(
        { client },
        { Bucket: settings.bucket },
      );
      for await (const page of pages) {
        for (const { Key, Size, LastModified } of page.Contents ?? []) {
          if (Key && isKey(Key) && LastModified) {
            yield { key: Key, size: Size ?? 0, modifiedAt: LastModified };
          }
        }
      }
    },
  };
}

function ignoreMissing(error: unknown): undefined {
  if (error instanceof NoSuchKey || error instanceof NotFound) return undefined;
  throw error;
}
