import {z} from 'zod';
import {type SharedEntry, timestampSchema} from '../teams/sharedEntry';
import {computePatterns} from './computePatterns';
import {extractEntryTerms} from './extractEntryTerms';
import {MAX_VISIBLE_THEME_COUNT, MIN_PATTERN_ENTRY_COUNT} from './limits';
import {TermIndex} from './termIndex';

const teamThemeSchema = z.object({
  label: z.string(),
  words: z.array(z.string()),
  /** Ascending indexes into `shareIds`. */
  shareIndexes: z.array(z.int()),
  personCount: z.int(),
  firstSeen: z.string(),
  lastSeen: z.string(),
});
export type TeamTheme = z.infer<typeof teamThemeSchema>;

/** `themes/{teamId}`. It holds no uid. The defaults describe a team that has no document yet. */
export const teamThemesSchema = z.object({
  /** The shares that were counted, oldest first. */
  shareIds: z.array(z.string()).default([]),
  themes: z.array(teamThemeSchema).default([]),
  /** When the shares were read. */
  computedAt: timestampSchema.nullable().default(null),
  /** When a member last asked for a computation. */
  requestedAt: timestampSchema.nullable().default(null),
  /** Whether a share was added or edited after `computedAt`. */
  isStale: z.boolean().default(false),
});
export type TeamThemes = z.infer<typeof teamThemesSchema>;

export type ThemeShare = Pick<SharedEntry, 'id' | 'sharedBy' | 'snapshot'>;

function compareShares(left: ThemeShare, right: ThemeShare): number {
  return left.snapshot.occurredAt + left.id < right.snapshot.occurredAt + right.id ? -1 : 1;
}

export async function computeTeamThemes(
  unorderedShares: ThemeShare[],
): Promise<Pick<TeamThemes, 'shareIds' | 'themes'>> {
  const shares = [...unorderedShares].sort(compareShares);
  const shareIds = shares.map((share) => share.id);
  if (shares.length < MIN_PATTERN_ENTRY_COUNT) return {shareIds, themes: []};

  const index = new TermIndex();
  for (const {id, snapshot} of shares) {
    const terms = extractEntryTerms({...snapshot, transcripts: []});
    index.addEntry({id, occurredAt: snapshot.occurredAt, terms});
  }
  const {themes, entryDates} = await computePatterns(index);
  return {
    shareIds,
    themes: themes.slice(0, MAX_VISIBLE_THEME_COUNT).map(({label, terms, entryIndexes}) => ({
      label,
      words: terms.map((term) => term.label),
      shareIndexes: entryIndexes,
      personCount: new Set(entryIndexes.map((shareIndex) => shares[shareIndex]!.sharedBy)).size,
      firstSeen: entryDates[entryIndexes[0]!]!,
      lastSeen: entryDates[entryIndexes.at(-1)!]!,
    })),
  };
}
