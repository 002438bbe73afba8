import {BOOK_NAMES} from './bookNames';

/** Spellings that are neither an OSIS id nor an unambiguous prefix of a name, without ordinals. */
const NAME_BY_ALIAS: Record<string, string> = {
  gn: 'genesis',
  lv: 'leviticus',
  nm: 'numbers',
  dt: 'deuteronomy',
  dueteronomy: 'deuteronomy',
  jsh: 'joshua',
  jdg: 'judges',
  jgs: 'judges',
  rth: 'ruth',
  sm: 'samuel',
  jb: 'job',
  psm: 'psalms',
  pss: 'psalms',
  prv: 'proverbs',
  ecclesiates: 'ecclesiastes',
  qoheleth: 'ecclesiastes',
  songs: 'songofsolomon',
  songofsongs: 'songofsolomon',
  songsofsolomon: 'songofsolomon',
  sos: 'songofsolomon',
  canticles: 'songofsolomon',
  isiah: 'isaiah',
  ezk: 'ezekiel',
  dn: 'daniel',
  jl: 'joel',
  jnh: 'jonah',
  habbakuk: 'habakkuk',
  habakuk: 'habakkuk',
  mt: 'matthew',
  mathew: 'matthew',
  mk: 'mark',
  mrk: 'mark',
  lk: 'luke',
  jn: 'john',
  jhn: 'john',
  actsoftheapostles: 'acts',
  rm: 'romans',
  galations: 'galatians',
  php: 'philippians',
  phillipians: 'philippians',
  philipians: 'philippians',
  phillippians: 'philippians',
  collosians: 'colossians',
  tm: 'timothy',
  phm: 'philemon',
  jms: 'james',
  pt: 'peter',
  rv: 'revelation',
  revelations: 'revelation',
  revelationofjohn: 'revelation',
};

const ORDINAL_PATTERNS = [
  /^(?:1st|first|i\b)/,
  /^(?:2nd|second|ii\b)/,
  /^(?:3rd|third|iii\b)/,
  /^(?:4th|fourth|iv\b)/,
];
const TITLE_PREFIX = /^(?:the )?(?:(?:book|gospel) (?:of|according to) )?(?:(?:st|saint)\b)?/;

interface BookKey {
  /** The digits of `1 John`, or an empty string. */
  ordinal: string;
  /** Lowercase, without spaces or periods. */
  name: string;
}

function parseBookKey(bookText: string): BookKey {
  const text = ORDINAL_PATTERNS.reduce(
    (result, pattern, index) => result.replace(pattern, String(index + 1)),
    bookText.trim().toLowerCase().replace(TITLE_PREFIX, ''),
  ).replace(/[\s.]/g, '');
  const name = text.replace(/^\d+/, '');
  return {ordinal: text.slice(0, text.length - name.length), name};
}

const BOOKS = Object.entries(BOOK_NAMES).map(([book, bookName]) => ({
  book,
  ...parseBookKey(bookName),
}));

const FULL_NAME_BY_SPELLING = new Map([
  ...Object.entries(NAME_BY_ALIAS),
  ...BOOKS.map(({book, name}) => [parseBookKey(book).name, name] as const),
]);

interface BookMatches {
  /** The OSIS ids that the text can name, in canonical order. */
  books: string[];
  /** The ids that match when ordinals are ignored, as 1 John does for `4 John`. */
  namedBooks: string[];
  hasOrdinal: boolean;
}

/** Matches a name, an abbreviation or the start of a name, in any case. */
export function findBooks(bookText: string): BookMatches {
  const {ordinal, name} = parseBookKey(bookText);
  const namePrefix = FULL_NAME_BY_SPELLING.get(name) ?? name;
  const matches = BOOKS.filter((candidate) => candidate.name.startsWith(namePrefix));
  return {
    books: matches.filter((match) => match.ordinal === ordinal).map(({book}) => book),
    namedBooks: matches.map(({book}) => book),
    hasOrdinal: ordinal !== '',
  };
}
