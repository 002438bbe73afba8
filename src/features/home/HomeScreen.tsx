import {type ReactElement, useState} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {FocusedStatusBar} from '@/components/ui/FocusedStatusBar';
import {useTheme} from '@/context/theme';
import {BackupReminder} from '@/features/backup/BackupReminder';
import {DraftNotices} from '@/features/editor/DraftNotices';
import {EntryFilterChips, NoFilterResults} from '@/features/entries/EntryFilterChips';
import {EntryList} from '@/features/entries/EntryList';
import {type EntryFilter, hasActiveFilter} from '@/features/entries/entryListRepository';
import {useEntryCounts} from '@/features/entries/entryQueries';
import {ResurfacingCard} from '@/features/resurfacing/ResurfacingCard';
import {spacing} from '@/styles/tokens';
import {EmptyJournal} from './EmptyJournal';
import {FloatingActions} from './FloatingActions';
import {HeroCard} from './HeroCard';

const HERO_SCROLL_OFFSET = 140;

export function HomeScreen(): ReactElement {
  const {isDark} = useTheme();
  const insets = useSafeAreaInsets();
  const {data: counts} = useEntryCounts();
  const [filter, setFilter] = useState<EntryFilter>({});
  const [isHeroHidden, setIsHeroHidden] = useState(false);
  const hasEntries = Boolean(counts?.entryCount);

  return (
    <View style={{flex: 1, paddingTop: Math.max(insets.top, spacing.md)}}>
      <FocusedStatusBar style={isDark ? 'light' : 'dark'} />
      <EntryList
        filter={filter}
        onScroll={(offset) => setIsHeroHidden(offset > HERO_SCROLL_OFFSET)}
        header={
          <>
            <HeroCard counts={counts} />
            <DraftNotices />
            {hasEntries && (
              <>
                <ResurfacingCard />
                <BackupReminder />
                <EntryFilterChips filter={filter} onChange={setFilter} />
              </>
            )}
          </>
        }
        emptyState={
          hasEntries
            ? hasActiveFilter(filter) && <NoFilterResults onClear={() => setFilter({})} />
            : counts && <EmptyJournal />
        }
      />
      {isHeroHidden && hasEntries && <FloatingActions />}
    </View>
  );
}
