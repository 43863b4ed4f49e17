import { createReadStream } from 'node:fs';
import { buffer } from 'node:stream/consumers';
import { invalid } from '../rules/problem';

const JPEG_PNG_OR_WEBP = /^(\xff\xd8\xff|\x89PNG|RIFF.{4}WEBP)/s;
const HEIC = /^.{4}ftyp(hei[cxms]|hev[cx]|m[is]f1)/s;

/** Judges by the first bytes, so that uploads reach no decoder but these three. */
export async function assertPhotoFormat(file) {
  const head = await buffer(createReadStream(file, { end: 11 }));
  const signature = head.toString('latin1');
  if (JPEG_PNG_OR_WEBP.test(signature)) return;
  throw invalid(
    {
      file: HEIC.test(signature)
        ? 'HEIC photos cannot be read. Save it as a JPEG and try again.'
        : 'This file is not a photo. Use a JPEG, PNG or WebP image.',
    },
    'not_a_photo',
  );
}
