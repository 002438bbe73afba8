import path from 'node:path';

// npm runs every script from the repository root.
export const ROOT_DIRECTORY = process.cwd();
export const CACHE_DIRECTORY = path.join(ROOT_DIRECTORY, '.cache');
