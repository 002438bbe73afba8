import {MAX_TEAM_MEMBER_COUNT} from '@hitherto/domain/teams/limits';
import {teamSchema} from '@hitherto/domain/teams/team';
import {FirebaseError} from 'firebase/app';
import {doc, getDocFromServer} from 'firebase/firestore';
import {useJournal} from '@/context/journal';
import {useServices} from '@/context/services';
import {callFunction, getRefusalReason} from '@/lib/firebase/callFunction';
import {storeTeam} from '../storage/teamRepository';

class OfflineError extends Error {}

const REFUSAL_MESSAGES: Record<string, string> = {
  code_not_found: 'Code not found. Check it with the person who invited you.',
  team_full: `Team is full. A team holds up to ${MAX_TEAM_MEMBER_COUNT} people.`,
  member_removed: 'You were removed from this team. A leader can allow you to rejoin.',
  rate_limited: 'Too many codes tried. Please wait an hour and try again.',
  profile_required: 'Your profile is still syncing. Please try again in a moment.',
  premium_required: 'Creating a team needs Hitherto Premium.',
  last_leader: 'Name another leader before you leave.',
  leader_required: 'Only a leader of this team can do that.',
  member_not_found: 'They are no longer in this team.',
  content_not_found: 'That is no longer shared.',
};

export function getFailureMessage(error: unknown): string {
  if (error instanceof OfflineError) return "You're offline. Try again when you reconnect.";
  const fallback =
    error instanceof FirebaseError
      ? 'We couldn’t reach the server. Please try again.'
      : 'That didn’t work. Please try again.';
  return REFUSAL_MESSAGES[getRefusalReason(error) ?? ''] ?? fallback;
}

type TeamCommand =
  | 'allowRejoin'
  | 'deleteTeam'
  | 'leaveTeam'
  | 'promoteLeader'
  | 'removeComment'
  | 'removeMember'
  | 'removeSharedEntry'
  | 'renameTeam'
  | 'reportContent'
  | 'resolveReport'
  | 'rotateInviteCode';

export interface TeamFunctions {
  runCommand(name: TeamCommand, request: object): Promise<void>;
  /** Returns the teamId once the team is stored locally, so that its screen can open. */
  enterTeam(name: 'createTeam' | 'joinTeam', request: object): Promise<string>;
}

/** These need the server, so they are never queued. */
export function useTeamFunctions(): TeamFunctions {
  const {firebase, connectivity} = useServices();
  const journal = useJournal();

  async function callWhenOnline<Response>(name: string, request: object): Promise<Response> {
    if (!connectivity.isOnline()) throw new OfflineError(`${name} needs a connection`);
    return callFunction<Response>(firebase.functions, name, request);
  }

  return {
    runCommand: callWhenOnline,
    async enterTeam(name, request) {
      const {teamId} = await callWhenOnline<{teamId: string}>(name, request);
      const team = await getDocFromServer(doc(firebase.firestore, 'teams', teamId));
      await storeTeam(journal, {...teamSchema.parse(team.data()), id: teamId});
      return teamId;
    },
  };
}
