import { createHash } from 'node:crypto';
import sharp from 'sharp';
import { LIMITS } from '../../../domain/limits';
import { Refusal } from '../../../domain/refusal';
import type { PhotoRecord } from '../store/documents';

const MEGABYTE = 1024 * 1024;
const DATA_URI_START = /^data:[^,]*,/;
const FORMATS = ['jpeg', 'png', 'webp'];

/** A Firestore document holds 1 MiB. Only a very grainy picture needs the lower quality. */
const LARGEST_STORED = 1_000_000;
const QUALITY = { usual: 80, lower: 40 };

async function toJpeg(original: Buffer, quality: number): Promise<Buffer> {
  try {
    const image = sharp(original, { failOn: 'error' });
    if (!FORMATS.includes((await image.metadata()).format)) throw new Error('Not a photo.');
    return await image
      .autoOrient()
      .resize(LIMITS.photoPixels, LIMITS.photoPixels, { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: 'white' })
      .jpeg({ quality })
      .toBuffer();
  } catch {
    throw new Refusal('photo_unreadable');
  }
}

/** Upright, shrunk, and without the metadata, which often says where the owner lives. */
export async function preparePhoto(base64: string): Promise<PhotoRecord> {
  const original = Buffer.from(base64.replace(DATA_URI_START, ''), 'base64');
  if (original.length > LIMITS.photoMegabytes * MEGABYTE) throw new Refusal('photo_too_large');

  const usual = await toJpeg(original, QUALITY.usual);
  const jpeg = usual.length <= LARGEST_STORED ? usual : await toJpeg(original, QUALITY.lower);
  return { jpeg, photoId: createHash('sha256').update(jpeg).digest('hex').slice(0, 16) };
}
