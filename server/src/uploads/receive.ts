import { createHash } from 'node:crypto';
import { createWriteStream } from 'node:fs';
import { pipeline } from 'node:stream/promises';
import { formatMegabytes, Refusal } from '@lotlap/domain';
import type { FastifyRequest } from 'fastify';
import { withScratchFile } from '../media/scratch.ts';
import { parseFileName } from './file-name.ts';

export type ReceivedFile = { path: string; name: string; hash: string };

/** Room for the fields and the multipart framing. */
const ENVELOPE_BYTES = 64 * 1024;

async function readParts(request: FastifyRequest, path: string, maxBytes: number) {
  const tooLarge = new Refusal('too_large', `The file is larger than ${formatMegabytes(maxBytes)}`);
  if (Number(request.headers['content-length']) > maxBytes + ENVELOPE_BYTES) throw tooLarge;

  // The multipart parser would wait forever for the `close` event that such a request has already emitted.
  if (request.raw.destroyed) throw new Error('the connection was closed');

  const fields = new Map<string, unknown>();
  let file: ReceivedFile | undefined;
  const limits = { fileSize: maxBytes, files: 1, fields: 20, fieldSize: 8192 };
  for await (const part of request.parts({ limits })) {
    if (part.type === 'field') {
      fields.set(part.fieldname, part.value);
      continue;
    }
    const hash = createHash('sha256');
    await pipeline(async function* () {
      for await (const chunk of part.file) {
        if (part.file.truncated) throw tooLarge;
        hash.update(chunk);
        yield chunk;
      }
    }, createWriteStream(path));
    if (part.file.truncated) throw tooLarge;
    file = { path, name: parseFileName(part.filename), hash: hash.digest('hex') };
  }
  if (!file) throw new Refusal('invalid', 'The upload has no file');
  return { file, fields: Object.fromEntries(fields) };
}

/** Streams a multipart request's one file to disk. Fields may come before or after it. */
export async function withUpload<Result>(
  request: FastifyRequest,
  maxBytes: number,
  use: (file: ReceivedFile, fields: Record<string, unknown>) => Promise<Result>,
) {
  if (!request.isMultipart()) throw new Refusal('invalid', 'Send the file as multipart/form-data');
  return withScratchFile('upload', async (path) => {
    const { file, fields } = await readParts(request, path, maxBytes).catch(
      (error: NodeJS.ErrnoException) => {
        // A client reads our answer only once it has sent the rest.
        request.raw.unpipe().resume();
        if (error instanceof Refusal || error.syscall) throw error;
        throw new Refusal('invalid', `The upload did not arrive whole: ${error.message}`);
      },
    );
    return use(file, fields);
  });
}
