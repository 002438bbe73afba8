/** The mark in a 100 × 100 view box: a standing stone (1 Samuel 7:12) with a star cut into it. */
export const LOGO_PATH = [
  'M31 78C30 58 31 40 35 27C38 17 46 11 54 12C62 13 66 22 68 35C70 48 70 63 69 78Z',
  'M50.5 29C51.7 39 54 42.3 62 44C54 45.7 51.7 49 50.5 61C49.3 49 47 45.7 39 44C47 42.3 49.3 39 50.5 29Z',
  'M21 82H79A3 3 0 0 1 79 88H21A3 3 0 0 1 21 82Z',
].join('');
