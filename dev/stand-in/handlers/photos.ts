import sharp from 'sharp';

import type { Handlers } from '../operation';
import { ProblemError } from '../problem';
import { store } from '../store';

export const photoHandlers: Handlers = {
  async uploadPhoto({ file }) {
    try {
      const content = await sharp(file).rotate().jpeg().toBuffer();
      return { key: store.photos.insert({ content }).id };
    } catch {
      throw new ProblemError(400, 'photo_corrupt', 'file is not a decodable image');
    }
  },
  getPhoto: ({ id }) => store.photos.getById(id).content,
};
