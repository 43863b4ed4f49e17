import {
  DeleteObjectCommand,
  GetObjectCommand,
  NoSuchKey,
  PutObjectCommand,
  S3Client,
} from '@aws-sdk/client-s3';

const TIMEOUT_MS = 8000;

/** Any S3-compatible store. The bucket stays private: photos are served through the API. */
export class S3Storage {
  constructor({ bucket, endpoint, region, accessKeyId, secretAccessKey }) {
    this.bucket = bucket;
    this.client = new S3Client({
      endpoint,
      region,
      credentials: { accessKeyId, secretAccessKey },
      // Stores other than Amazon's rarely have a host per bucket, or its newer checksums.
      forcePathStyle: Boolean(endpoint),
      requestChecksumCalculation: 'WHEN_REQUIRED',
      responseChecksumValidation: 'WHEN_REQUIRED',
    });
  }

  #send(Command, name, input) {
    return this.client.send(
      new Command({ Bucket: this.bucket, Key: name, ...input }),
      { abortSignal: AbortSignal.timeout(TIMEOUT_MS) },
    );
  }

  async write(name, bytes) {
    await this.#send(PutObjectCommand, name, {
      Body: bytes,
      ContentType: 'image/jpeg',
    });
  }

  async read(name) {
    try {
      const { Body } = await this.#send(GetObjectCommand, name);
      return Buffer.from(await Body.transformToByteArray());
    } catch (error) {
      if (error instanceof NoSuchKey) return null;
      throw error;
    }
  }

  async remove(name) {
    await this.#send(DeleteObjectCommand, name);
  }

  onApplicationShutdown() {
    this.client.destroy();
  }
}
