export const LEADING_THEME_COUNT = 5;

/**
 * Distinctiveness decides which of `rankedThemes` lead. Within the leading themes, and within the
 * rest, the order is by count, so that the bars descend.
 */
export function orderThemes<Item>(rankedThemes: Item[], getCount: (theme: Item) => number): Item[] {
  return [
    rankedThemes.slice(0, LEADING_THEME_COUNT),
    rankedThemes.slice(LEADING_THEME_COUNT),
  ].flatMap((themes) => themes.sort((left, right) => getCount(right) - getCount(left)));
}
