import path from 'node:path';

export const repositoryDirectory = path.resolve(__dirname, '../..');

/** Build output and uploaded photos. Git ignores it. */
export const dataDirectory = path.join(repositoryDirectory, '.data');
