import sharp from 'sharp';

import { uploadPhoto } from '@/api/generated';

import type { Account } from '../server/accounts';

const PHOTO_WIDTH = 1000;

/** Renders `svg` as a JPEG, uploads it as `account` and returns its key. */
export async function uploadIllustration({ client }: Account, svg: string): Promise<string> {
  const jpeg = await sharp(Buffer.from(svg)).resize(PHOTO_WIDTH).jpeg({ quality: 92 }).toBuffer();
  const file = new Blob([new Uint8Array(jpeg)], { type: 'image/jpeg' });
  return (await uploadPhoto({ client, body: { file } })).data.key;
}
