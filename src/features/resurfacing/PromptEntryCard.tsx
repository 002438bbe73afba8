import {addCalendarDays, type CalendarDate} from '@hitherto/domain/dates/calendarDate';
import {router} from 'expo-router';
import type {ReactElement} from 'react';
import {AppText} from '@/components/ui/AppText';
import {Card} from '@/components/ui/Card';
import {Icon} from '@/components/ui/Icon';
import {Divider, Row} from '@/components/ui/Layout';
import {Touchable} from '@/components/ui/Touchable';
import {useJournalQuery, useToday} from '@/context/journal';
import {KindLabel, SourceNameLine, StatusBadge} from '@/features/entries/EntryBadges';
import {formatPrayerCount} from '@/features/followUps/followUpFormatting';
import {getPrayerHistory, type PrayerHistory} from '@/features/followUps/timelineRepository';
import {ImageGrid} from '@/features/media/ImageGrid';
import {useMedia} from '@/features/media/useMedia';
import {EntryClips} from '@/features/recording/EntryClips';
import {type Entry, followUps} from '@/lib/database/schema/journal';
import {formatShortDate} from '@/lib/formatting';
import {MIN_TOUCH_SIZE, spacing} from '@/styles/tokens';

function formatPrayerHistory({prayerCount, lastDate}: PrayerHistory, today: CalendarDate): string {
  if (lastDate === null) return 'No prayers noted yet';
  const dateText = formatShortDate(lastDate, today);
  const isRelative = lastDate >= addCalendarDays(today, -1);
  const lastText = isRelative ? dateText.toLowerCase() : `last on ${dateText}`;
  return `${formatPrayerCount(prayerCount)} · ${lastText}`;
}

function PrayerHistoryLink({entryId}: {entryId: string}): ReactElement {
  const today = useToday();
  const {data: history} = useJournalQuery(['prayerHistory', entryId], [followUps], (journal) =>
    getPrayerHistory(journal, entryId),
  );
  const historyText = history ? formatPrayerHistory(history, today) : '';

  return (
    <Touchable
      label={`Open entry. ${historyText}`}
      onPress={() => router.navigate(`/entries/${entryId}`)}
      style={{marginVertical: -spacing.md}}
    >
      <Row gap="xs" style={{minHeight: MIN_TOUCH_SIZE}}>
        <AppText variant="captionStrong" color="textTertiary" style={{flex: 1}}>
          {historyText}
        </AppText>
        <AppText variant="captionStrong" color="primary">
          Open
        </AppText>
        <Icon name="chevron-forward" size={14} color="primary" />
      </Row>
    </Touchable>
  );
}

export function PromptEntryCard({entry}: {entry: Entry}): ReactElement {
  const images = useMedia(entry.id, 'image').filter(({isDraft}) => !isDraft);
  return (
    <Card style={{gap: spacing.md}}>
      <Row isSpaceBetween isWrapping>
        <KindLabel kind={entry.kind} />
        <StatusBadge status={entry.status} />
      </Row>
      <AppText variant="sectionTitle">{entry.title}</AppText>
      <SourceNameLine sourceName={entry.sourceName} />
      {entry.body !== '' && <AppText variant="entryBody">{entry.body}</AppText>}
      <EntryClips entryId={entry.id} />
      <ImageGrid images={images} />
      <Divider />
      <PrayerHistoryLink entryId={entry.id} />
    </Card>
  );
}
