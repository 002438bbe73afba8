import {getMemberName, isTeamLeader, type Team} from '@hitherto/domain/teams/team';
import {router} from 'expo-router';
import type {ReactElement} from 'react';
import {AppText} from '@/components/ui/AppText';
import {Badge} from '@/components/ui/Badge';
import {Card} from '@/components/ui/Card';
import {Icon} from '@/components/ui/Icon';
import {IconTile} from '@/components/ui/IconTile';
import {Column, Divider, Row} from '@/components/ui/Layout';
import {useJournal} from '@/context/journal';
import {formatCount} from '@/lib/formatting';
import {useTeamActivity} from './feed/useFeed';
import {useFormatAge} from './hooks/useFormatAge';

export function TeamCard({team}: {team: Team}): ReactElement {
  const {uid} = useJournal();
  const formatAge = useFormatAge();
  const {latestShare, hasUnread} = useTeamActivity(team);
  const memberCount = formatCount(team.memberIds.length, 'member');

  return (
    <Card
      label={`${team.name}, ${memberCount}${hasUnread ? ', new posts' : ''}`}
      onPress={() => router.navigate(`/teams/${team.id}`)}
    >
      <Row gap="md">
        <IconTile icon="people" size={44} />
        <Column gap="none" isFlexible>
          <AppText variant="cardTitle" numberOfLines={2}>
            {team.name}
          </AppText>
          <AppText variant="detail" color="textSecondary">
            {isTeamLeader(team, uid) ? `${memberCount} · Leader` : memberCount}
          </AppText>
        </Column>
        <Icon name="chevron-forward" size={18} color="textTertiary" />
      </Row>
      {latestShare && (
        <>
          <Divider />
          <Row isSpaceBetween>
            <AppText variant="detail" color="textSecondary" numberOfLines={1}>
              {getMemberName(team, latestShare.sharedBy)}: {latestShare.snapshot.title}
            </AppText>
            <Row style={{flexShrink: 0}}>
              {hasUnread ? (
                <Badge text="New" color="needsPrayer" />
              ) : (
                <AppText variant="captionStrong" color="textTertiary">
                  {formatAge(latestShare.activityAt)}
                </AppText>
              )}
            </Row>
          </Row>
        </>
      )}
    </Card>
  );
}
