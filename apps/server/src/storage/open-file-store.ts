import { join } from "node:path";
import { openDiskStore } from "./disk-store";
import type { FileStore } from "./file-store";
import type { S3Settings } from "./s3-settings";
import { openS3Store } from "./s3-store";

export async function openFileStore(settings: {
  dataDir: string;
  s3?: S3Settings | undefined;
}): Promise<FileStore> {
  return settings.s3 ? openS3Store(settings.s3) : openDiskStore(join(settings.dataDir, "files"));
}
