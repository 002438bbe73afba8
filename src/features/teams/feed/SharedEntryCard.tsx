import type {SharedEntry} from '@hitherto/domain/teams/sharedEntry';
import {getMemberName, type Team} from '@hitherto/domain/teams/team';
import {normalizeLine} from '@hitherto/domain/text/textSchemas';
import {router} from 'expo-router';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {AppText} from '@/components/ui/AppText';
import {Badge} from '@/components/ui/Badge';
import {Card} from '@/components/ui/Card';
import {Icon} from '@/components/ui/Icon';
import {Column, Divider, Row} from '@/components/ui/Layout';
import {Touchable} from '@/components/ui/Touchable';
import {KIND_APPEARANCE, STATUS_APPEARANCE} from '@/features/entries/entryAppearance';
import {StatusBadge} from '@/features/entries/EntryBadges';
import {formatCount} from '@/lib/formatting';
import {MIN_TOUCH_SIZE, spacing} from '@/styles/tokens';
import {Byline} from '../components/Byline';
import {ContentMenuButton} from '../components/ContentMenuButton';
import {useFormatAge} from '../hooks/useFormatAge';

const EXCERPT_LENGTH = 300;

export function LeadersOnlyBadge(): ReactElement {
  return <Badge text="Leaders only" icon="lock-closed" color="word" />;
}

export function SharedEntryCard({
  team,
  sharedEntry,
}: {
  team: Team;
  sharedEntry: SharedEntry;
}): ReactElement {
  const {id, sharedBy, audience, activityAt, prayerCount, commentCount, followUpCount} =
    sharedEntry;
  const {title, kind, status, body} = sharedEntry.snapshot;
  const formatAge = useFormatAge();
  const name = getMemberName(team, sharedBy);
  const isLeadersOnly = audience === 'leaders';
  const label = [
    title,
    `${KIND_APPEARANCE[kind].label} from ${name}`,
    STATUS_APPEARANCE[status].label,
  ].join(', ');
  const openPost = (): void => router.navigate(`/shared/${id}`);

  return (
    <Card style={styles.card}>
      <Touchable
        label={isLeadersOnly ? `${label}, leaders only` : label}
        onPress={openPost}
        style={styles.content}
      >
        <Byline
          name={name}
          detail={
            <>
              <AppText variant="captionStrong" color={KIND_APPEARANCE[kind].color}>
                {KIND_APPEARANCE[kind].shortLabel}
              </AppText>
              {` · ${formatAge(activityAt)}`}
            </>
          }
          trailing={<StatusBadge status={status} />}
        />
        <Column gap="xs">
          <AppText variant="cardTitle" numberOfLines={2}>
            {title}
          </AppText>
          {body !== '' && (
            <AppText variant="detail" color="textSecondary" numberOfLines={3}>
              {normalizeLine(body.slice(0, EXCERPT_LENGTH))}
            </AppText>
          )}
        </Column>
        {(isLeadersOnly || followUpCount > 0) && (
          <Row isWrapping>
            {isLeadersOnly && <LeadersOnlyBadge />}
            {followUpCount > 0 && (
              <Badge text={formatCount(followUpCount, 'update')} icon="create" color="primary" />
            )}
          </Row>
        )}
      </Touchable>
      <Divider />
      <Row isSpaceBetween style={styles.footer}>
        <Touchable
          label={`${prayerCount} prayed, ${formatCount(commentCount, 'comment')}`}
          onPress={openPost}
          style={styles.counters}
        >
          <Icon name="heart-outline" color="primary" />
          <AppText variant="detailStrong" color="primary" style={{marginRight: spacing.md}}>
            {prayerCount > 0 ? `${prayerCount} prayed` : 'Pray'}
          </AppText>
          <Icon name="chatbubble-outline" size={19} color="textSecondary" />
          <AppText variant="detailStrong" color="textSecondary">
            {commentCount}
          </AppText>
        </Touchable>
        <ContentMenuButton
          label={`Actions for ${title}`}
          team={team}
          target={{shareId: id, commentId: null, authorId: sharedBy}}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: 0, paddingBottom: spacing.xs},
  content: {gap: spacing.sm, paddingBottom: spacing.md},
  footer: {marginRight: -spacing.sm, paddingTop: spacing.xs},
  counters: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: MIN_TOUCH_SIZE,
  },
});
