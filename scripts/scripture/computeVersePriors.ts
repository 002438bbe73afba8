import type {BibleVerse} from '@hitherto/domain/scripture/bibleText';
import type {TopicalData, VerseIndexes} from './readTopicalData';

const NAVES_CITATION_WEIGHT = 0.25;
const MODERN_CITATION_WEIGHT = 0.55;
const WELL_KNOWN_WEIGHT = 0.5;
const POPULARITY_EXPONENT = 0.7;
/** Nave's cites a story or parable as a passage of this many verses, and a saying as fewer. */
const STORY_VERSE_COUNT = {min: 3, max: 25};
const STORY_CITATION_WEIGHT = 0.25;
const GOSPEL_WEIGHT = 1.1;

/** Returns a function of the verse index. `getShare` is one citation's share for each of its verses. */
function createCitationCounter(
  passages: VerseIndexes[],
  getShare: (verseCount: number) => number = (verseCount) => 1 / Math.sqrt(verseCount),
): (verseIndex: number) => number {
  const counts = new Map<number, number>();
  for (const passage of passages) {
    for (const verseIndex of passage) {
      counts.set(verseIndex, (counts.get(verseIndex) ?? 0) + getShare(passage.length));
    }
  }
  return (verseIndex) => counts.get(verseIndex) ?? 0;
}

/** Returns a score multiplier per verse, which is higher for often-cited verses and stories. */
export function computeVersePriors(verses: BibleVerse[], data: TopicalData): number[] {
  const navesPassages = data.navesTopics.flatMap(({passages}) => passages);
  const {min, max} = STORY_VERSE_COUNT;
  const countSayings = createCitationCounter(navesPassages.filter(({length}) => length <= min));
  const countStories = createCitationCounter(navesPassages, (length) =>
    Number(length >= min && length <= max),
  );
  const countModern = createCitationCounter(data.modernTopics.flatMap(({passages}) => passages));
  const countWellKnown = createCitationCounter(data.wellKnownPassages);

  return verses.map(({osisId}, verseIndex) => {
    const popularity =
      1 +
      NAVES_CITATION_WEIGHT * Math.log1p(countSayings(verseIndex)) +
      MODERN_CITATION_WEIGHT * Math.log1p(countModern(verseIndex)) +
      WELL_KNOWN_WEIGHT * countWellKnown(verseIndex);
    const storyWeight = 1 + STORY_CITATION_WEIGHT * Math.log1p(countStories(verseIndex));
    const bookWeight = /^(?:Matt|Mark|Luke|John)\./.test(osisId) ? GOSPEL_WEIGHT : 1;
    return popularity ** POPULARITY_EXPONENT * storyWeight * bookWeight;
  });
}
