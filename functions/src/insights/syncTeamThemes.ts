import {MIN_PATTERN_ENTRY_COUNT} from '@hitherto/domain/insights/limits';
import {teamThemesSchema} from '@hitherto/domain/insights/teamThemes';
import type {DocumentSnapshot} from 'firebase-admin/firestore';
import {onDocumentWritten} from 'firebase-functions/firestore';
import {isDeepStrictEqual} from 'node:util';
import {getTeamRef} from '../teams/references';
import {getThemesRef, isFieldAfter, markThemesStale, recomputeTeamThemes} from './teamThemeStore';

const THEME_SOURCE_FIELDS = ['title', 'body', 'tags', 'occurredAt'].map((key) => `snapshot.${key}`);

async function handleSharedText(teamId: string): Promise<void> {
  const {shareIds} = teamThemesSchema.parse((await getThemesRef(teamId).get()).data() ?? {});
  // Up to the share that unlocks the themes, a computation is small and members wait for it.
  if (shareIds.length < MIN_PATTERN_ENTRY_COUNT) await recomputeTeamThemes(teamId);
  else await markThemesStale(teamId);
}

async function handleUnshare(teamId: string, share: DocumentSnapshot): Promise<void> {
  // Deleting a team deletes each of its shares, and none of them needs a computation.
  if (!(await getTeamRef(teamId).get()).exists) return;
  const stored = await getThemesRef(teamId).get();
  const {shareIds} = teamThemesSchema.parse(stored.data() ?? {});
  // When a member leaves, the first computation covers all of their shares.
  const isAlreadyRemoved =
    isFieldAfter(stored, 'computedAt', share.updateTime!) && !shareIds.includes(share.id);
  if (!isAlreadyRemoved) await recomputeTeamThemes(teamId);
}

export const syncTeamThemes = onDocumentWritten(
  {document: 'sharedEntries/{shareId}', region: 'us-central1', memory: '512MiB', retry: true},
  async ({data}) => {
    if (!data) return;
    const {before, after} = data;
    const share = after.exists ? after : before;
    if (share.get('audience') !== 'team') return;

    const teamId: string = share.get('teamId');
    if (!after.exists) return handleUnshare(teamId, before);
    const isTextChanged = THEME_SOURCE_FIELDS.some(
      (field) => !isDeepStrictEqual(before.get(field), after.get(field)),
    );
    if (isTextChanged) await handleSharedText(teamId);
  },
);
