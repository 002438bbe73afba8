import type {Theme} from '@hitherto/domain/insights/computePatterns';
import {Redirect, useLocalSearchParams} from 'expo-router';
import type {ReactElement} from 'react';
import {PendingScreen} from '@/components/PendingScreen';
import {AppText} from '@/components/ui/AppText';
import {Button} from '@/components/ui/Button';
import {EmptyState} from '@/components/ui/EmptyState';
import {Screen, ScreenScrollView} from '@/components/ui/Screen';
import {HeaderButton, ScreenHeader} from '@/components/ui/ScreenHeader';
import {useJournal} from '@/context/journal';
import {showToast} from '@/context/toast';
import {useAction} from '@/context/useAction';
import {EntryList} from '@/features/entries/EntryList';
import {useHasPremiumAccess} from '@/features/subscription/usePremiumGate';
import {formatEntryCount} from '@/lib/formatting';
import {navigateBack} from '@/lib/navigation';
import {spacing} from '@/styles/tokens';
import {type EntrySelector, selectEntries} from './entrySelection';
import {useUnhideTheme} from './HiddenThemes';
import {hideTheme} from './insightsRepository';
import {describeCountedWords} from './insightsText';
import {useInsights} from './useInsights';

function HideThemeButton({theme}: {theme: Theme}): ReactElement {
  const journal = useJournal();
  const unhide = useUnhideTheme();
  const hide = useAction(async () => {
    await hideTheme(journal, theme);
    navigateBack();
    showToast({
      message: 'Theme hidden',
      action: {label: 'Undo', onPress: () => unhide.run(theme.key)},
    });
  });
  return <HeaderButton label="Hide this theme" icon="eye-off-outline" onPress={hide.run} />;
}

function NoEntries(): ReactElement {
  return (
    <EmptyState
      icon="sparkles"
      title="No entries here now"
      message="Insights shows what your journal holds today."
    >
      <Button label="Go back" onPress={navigateBack} />
    </EmptyState>
  );
}

/** Lists exactly the entries behind one count on the Insights tab. */
export function InsightEntriesScreen(): ReactElement {
  const selector = useLocalSearchParams<EntrySelector>();
  const isPremium = useHasPremiumAccess();
  const query = useInsights();
  if (!isPremium) return <Redirect href="/insights" />;
  if (!query.data) return <PendingScreen title="Insights" query={query} />;

  const selection = selectEntries(query.data, selector);
  if (!selection) {
    return (
      <Screen>
        <ScreenHeader navigation="back" title="Insights" isCompact />
        <ScreenScrollView>
          <NoEntries />
        </ScreenScrollView>
      </Screen>
    );
  }

  const {title, icon, entryCount, filter, theme} = selection;
  return (
    <Screen>
      <ScreenHeader
        navigation="back"
        icon={icon}
        overline={formatEntryCount(entryCount)}
        title={title}
        actions={theme && <HideThemeButton theme={theme} />}
      />
      <EntryList
        filter={filter}
        header={
          theme && (
            <AppText variant="detail" color="textSecondary" style={{paddingTop: spacing.sm}}>
              {describeCountedWords(theme.terms.map(({label}) => label))}
            </AppText>
          )
        }
        emptyState={<NoEntries />}
      />
    </Screen>
  );
}
