/** Returns the base forms that `word` could be a regular plural or verb form of, likeliest first. */
export function getBaseFormCandidates(word: string): string[] {
  if (word.endsWith('ies') || word.endsWith('ied')) {
    return [`${word.slice(0, -3)}y`, word.slice(0, -1)];
  }
  if (/(?:[sxzo]|[cs]h)es$/.test(word)) return [word.slice(0, -1), word.slice(0, -2)];
  if (/[^s]s$/.test(word)) return [word.slice(0, -1)];

  const stem = /^(.{2,})(?:ed|ing)$/.exec(word)?.[1];
  if (!stem) return [];
  return /(.)\1$/.test(stem) ? [stem, stem.slice(0, -1)] : [`${stem}e`, stem];
}
