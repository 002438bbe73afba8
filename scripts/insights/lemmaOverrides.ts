/** Words that look like a form of another word, but usually mean something else in a journal. */
export const INDEPENDENT_WORDS = new Set(
  `bit bore bound clothes dove evening fasting glasses goods ground means meeting morning moses
  news pants rent shorts tired wedding woods wound`.split(/\s+/),
);

/** Derived words that name the same theme as their root, and forms that WordNet lacks. */
export const LEMMA_OVERRIDES = new Map(
  Object.entries({
    baptism: 'baptize',
    baptisms: 'baptize',
    deliverance: 'deliver',
    forgiveness: 'forgive',
    lives: 'life',
    marriage: 'marry',
    marriages: 'marry',
    men: 'man',
    obedience: 'obey',
    prayer: 'pray',
    prayers: 'pray',
    pregnancy: 'pregnant',
    prophecies: 'prophesy',
    prophecy: 'prophesy',
    provision: 'provide',
    repentance: 'repent',
    restoration: 'restore',
    women: 'woman',
  }),
);
