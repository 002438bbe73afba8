import {router} from 'expo-router';
import {type ReactElement, useState} from 'react';
import {StyleSheet} from 'react-native';
import {AppText} from '@/components/ui/AppText';
import {Button} from '@/components/ui/Button';
import {HeaderGradient} from '@/components/ui/HeaderGradient';
import {Icon} from '@/components/ui/Icon';
import {Column, Row} from '@/components/ui/Layout';
import {HeaderButton} from '@/components/ui/ScreenHeader';
import {Touchable} from '@/components/ui/Touchable';
import {useJournal} from '@/context/journal';
import type {EntryCounts} from '@/features/entries/entryListRepository';
import {useProfile} from '@/features/profile/useProfile';
import {useRecordNewEntry} from '@/features/recording/useRecordNewEntry';
import {useOnForeground} from '@/lib/device/useAppStateChange';
import {formatEntryCount} from '@/lib/formatting';
import {MIN_TOUCH_SIZE, radii, spacing} from '@/styles/tokens';

// The greeting and the counts share their row with two buttons.
const MAX_FONT_SCALE = 1.3;

function getGreeting(hour: number): string {
  if (hour < 4) return 'Peace to you';
  if (hour < 12) return 'Good morning';
  return hour < 17 ? 'Good afternoon' : 'Good evening';
}

/** The local hour, as of the last time that the app came to the foreground. */
function useHour(): number {
  const {clock} = useJournal();
  const getHour = (): number => new Date(clock.getTime()).getHours();
  const [hour, setHour] = useState(getHour);
  useOnForeground(() => setHour(getHour()));
  return hour;
}

function CountsLine({entryCount, fulfilledCount}: EntryCounts): ReactElement {
  const text = `${formatEntryCount(entryCount)} · ${fulfilledCount.toLocaleString('en-US')} fulfilled`;
  return (
    <Touchable
      label={`Testimonies: ${text}`}
      onPress={() => router.navigate('/testimonies')}
      style={styles.counts}
    >
      <AppText variant="detail" color="onHeaderSecondary" maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {text}
      </AppText>
      <Icon name="chevron-forward" size={14} color="onHeaderSecondary" />
    </Touchable>
  );
}

/** `counts` is undefined while loading. */
export function HeroCard({counts}: {counts: EntryCounts | undefined}): ReactElement {
  const hour = useHour();
  const [firstName] = useProfile().displayName.split(' ');
  const recordNewEntry = useRecordNewEntry();
  const isJournalEmpty = counts?.entryCount === 0;
  const greeting = isJournalEmpty ? 'Welcome' : getGreeting(hour);

  return (
    <HeaderGradient style={styles.card}>
      <Row gap="none">
        <Column gap="none" isFlexible style={styles.heading}>
          <AppText
            role="heading"
            variant="sectionTitle"
            color="onHeader"
            numberOfLines={3}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {greeting}, {firstName}
          </AppText>
          {isJournalEmpty && (
            <AppText variant="detail" color="onHeaderSecondary">
              Your journal stays on this phone.
            </AppText>
          )}
          {counts && !isJournalEmpty && <CountsLine {...counts} />}
        </Column>
        {!isJournalEmpty && (
          <Row gap="none" style={styles.icons}>
            <HeaderButton
              label="Calendar"
              icon="calendar-outline"
              onPress={() => router.navigate('/calendar')}
            />
            <HeaderButton label="Search" icon="search" onPress={() => router.navigate('/search')} />
          </Row>
        )}
      </Row>
      {counts && !isJournalEmpty && (
        <Row isWrapping>
          <Button label="Record" icon="mic" variant="accent" isFlexible onPress={recordNewEntry} />
          <Button
            label="New entry"
            icon="create-outline"
            variant="header"
            isFlexible
            onPress={() => router.navigate('/entries/new')}
          />
        </Row>
      )}
    </HeaderGradient>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.md, padding: spacing.lg, borderRadius: radii.sheet},
  heading: {minHeight: 46},
  counts: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: 2,
    minHeight: MIN_TOUCH_SIZE,
    marginVertical: -spacing.md,
  },
  icons: {marginRight: -spacing.sm},
});
