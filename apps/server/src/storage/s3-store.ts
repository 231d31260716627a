import { Readable } from "node:stream";
import { checkedKey, type FileStore } from "./file-store";
import type { S3Settings } from "./s3-settings";

export async function openS3Store(settings: S3Settings): Promise<FileStore> {
  // Loaded here so that a server storing on disk never pays for the SDK's memory.
  const { S3, NotFound, paginateListObjectsV2 } = await import("@aws-sdk/client-s3");
  const { endpoint, region, bucket: Bucket, accessKeyId, secretAccessKey } = settings;
  const client = new S3({
    endpoint,
    region,
    credentials: { accessKeyId, secretAccessKey },
    // The "auto" mode, which the environment could select, asks a cloud metadata service.
    defaultsMode: "standard",
    forcePathStyle: true,
    // Self-hosted stores differ in which of the SDK's optional checksums they accept.
    requestChecksumCalculation: "WHEN_REQUIRED",
    responseChecksumValidation: "WHEN_REQUIRED",
    requestHandler: { connectionTimeout: 3_000, socketTimeout: 10_000 },
  });
  const objectAt = (key: string) => ({ Bucket, Key: checkedKey(key) });

  const store: FileStore = {
    async put(key, bytes) {
      await client.putObject({ ...objectAt(key), Body: bytes });
    },

    async size(key) {
      try {
        return (await client.headObject(objectAt(key))).ContentLength ?? 0;
      } catch (error) {
        if (error instanceof NotFound) return null;
        throw error;
      }
    },

    async read(key, range) {
      const Range = range && `bytes=${range.start}-${range.end}`;
      const { Body } = await client.getObject({ ...objectAt(key), Range });
      if (!(Body instanceof Readable)) throw new Error(`The bucket sent no body for ${key}`);
      return Body;
    },

    async remove(key) {
      await client.deleteObject(objectAt(key));
    },

    async removeFolder(folder) {
      for (const key of await store.list(folder)) await store.remove(key);
    },

    async list(prefix) {
      const keys: string[] = [];
      for await (const page of paginateListObjectsV2({ client }, { Bucket, Prefix: prefix })) {
        keys.push(...(page.Contents ?? []).flatMap(({ Key }) => Key ?? []));
      }
      return keys.sort();
    },

    close: () => client.destroy(),
  };
  return store;
}
