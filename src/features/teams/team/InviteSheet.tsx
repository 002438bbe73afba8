import {formatInviteCode} from '@hitherto/domain/teams/inviteCode';
import {MAX_TEAM_MEMBER_COUNT} from '@hitherto/domain/teams/limits';
import type {Team} from '@hitherto/domain/teams/team';
import {setStringAsync} from 'expo-clipboard';
import {type ReactElement, useState} from 'react';
import {Share} from 'react-native';
import {AppText} from '@/components/ui/AppText';
import {Button} from '@/components/ui/Button';
import {Card} from '@/components/ui/Card';
import {Row} from '@/components/ui/Layout';
import {Sheet} from '@/components/ui/Sheet';
import {showToast} from '@/context/toast';
import {useAction} from '@/context/useAction';
import {ListenerContent} from '../components/ListenerContent';
import {TaskDialog} from '../components/TaskDialog';
import {useInvite} from '../hooks/serverQueries';
import {useTeamFunctions} from '../hooks/useTeamFunctions';

// The scheme is declared in app.json, and the path is app/join.tsx.
const JOIN_URL = 'hitherto://join';

/** Spells out the code too, because some messaging apps do not make an app link tappable. */
function createInvitation(teamName: string, code: string): string {
  return [
    `Join “${teamName}” on Hitherto: ${JOIN_URL}?code=${code}`,
    `Or open Teams, tap “Join with code” and enter ${code}`,
  ].join('\n\n');
}

interface InviteCodeProps {
  teamName: string;
  code: string;
  onClose: () => void;
}

function InviteCode({teamName, code, onClose}: InviteCodeProps): ReactElement {
  const copy = useAction(async () => {
    await setStringAsync(code);
    showToast({message: 'Code copied'});
  }, 'The code wasn’t copied. Please try again.');
  const share = useAction(() => {
    // iOS presents the system share sheet behind an open Sheet.
    onClose();
    return Share.share({message: createInvitation(teamName, code)});
  }, 'Sharing isn’t available. Copy the code instead.');
  return (
    <>
      <Card isFeatured>
        <AppText variant="label" color="textTertiary" isCentered>
          Invite code
        </AppText>
        <AppText
          variant="screenTitle"
          color="primary"
          isCentered
          selectable
          maxFontSizeMultiplier={1.2}
          style={{letterSpacing: 3}}
        >
          {code}
        </AppText>
      </Card>
      <Row isWrapping>
        <Button label="Copy code" variant="outline" isFlexible onPress={copy.run} />
        <Button label="Share link" isFlexible onPress={share.run} />
      </Row>
    </>
  );
}

export function InviteSheet({team, onClose}: {team: Team; onClose: () => void}): ReactElement {
  const functions = useTeamFunctions();
  const invite = useInvite(team.id);
  const [isReplacing, setIsReplacing] = useState(false);

  if (isReplacing) {
    return (
      <TaskDialog
        icon="refresh"
        title="Replace the code?"
        message="The old code and links stop working. Everyone already in the team stays."
        confirmLabel="Replace"
        run={() => functions.runCommand('rotateInviteCode', {teamId: team.id})}
        successMessage="New code ready"
        onClose={() => setIsReplacing(false)}
      />
    );
  }
  return (
    <Sheet title="Invite people" onClose={onClose}>
      <AppText color="textSecondary">
        Anyone with this code can join and read what the team has shared. A team holds up to{' '}
        {MAX_TEAM_MEMBER_COUNT} people.
      </AppText>
      <ListenerContent result={invite} offlineMessage="The code will load when you reconnect.">
        {(data) =>
          data && (
            <>
              <InviteCode
                teamName={team.name}
                code={formatInviteCode(data.inviteCode)}
                onClose={onClose}
              />
              <Button
                label="Replace code"
                icon="refresh"
                variant="text"
                onPress={() => setIsReplacing(true)}
              />
            </>
          )
        }
      </ListenerContent>
    </Sheet>
  );
}
