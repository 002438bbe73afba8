import {MAX_QUERY_LENGTH, type SuggestedVerse} from '@hitherto/domain/scripture/suggestionContract';
import type {ReactElement} from 'react';
import {AppText} from '@/components/ui/AppText';
import {Button} from '@/components/ui/Button';
import {EmptyState, ErrorState} from '@/components/ui/EmptyState';
import {Column} from '@/components/ui/Layout';
import {SkeletonCards} from '@/components/ui/Skeleton';
import {openPaywall} from '@/features/subscription/usePremiumGate';
import {SuggestionCard} from './SuggestionCard';
import type {VerseSuggestions} from './useVerseSuggestions';

function SuggestionList({verses}: {verses: SuggestedVerse[]}): ReactElement {
  return (
    <>
      <Column gap="xs">
        <AppText role="heading" variant="cardTitle">
          Passages to read and weigh
        </AppText>
        <AppText variant="detail" color="textSecondary">
          Your words match each verse or the ones near it. This is not an interpretation.
        </AppText>
      </Column>
      {verses.map((verse) => (
        <SuggestionCard key={verse.osisId} {...verse} />
      ))}
      <AppText variant="caption" color="textTertiary" isCentered>
        World English Bible. Your words were sent only to find these, and were not kept.
      </AppText>
    </>
  );
}

interface SuggestTabProps {
  suggestions: VerseSuggestions;
  onBrowse: () => void;
  onClose: () => void;
}

export function SuggestTab({suggestions, onBrowse, onClose}: SuggestTabProps): ReactElement {
  const browseButton = <Button label="Browse the Bible" variant="outline" onPress={onBrowse} />;
  switch (suggestions.status) {
    case 'loading':
      return <SkeletonCards />;
    case 'failed':
      return <ErrorState onRetry={suggestions.retry} />;
    case 'locked':
      return (
        <EmptyState
          icon="sparkles"
          title="Find passages from your words"
          message="Premium suggests up to five verses to read and weigh beside your entry."
        >
          <Button label="See Premium" onPress={() => openPaywall('suggestions')} />
        </EmptyState>
      );
    case 'offline':
      return (
        <EmptyState
          icon="cloud-offline"
          title="You're offline"
          message="Suggestions will load when you reconnect. The Bible is on your phone."
        >
          {browseButton}
        </EmptyState>
      );
    case 'tooLong':
      return (
        <EmptyState
          icon="document-text"
          title="This entry is too long"
          message={`Suggestions read up to ${MAX_QUERY_LENGTH.toLocaleString('en-US')} characters, including transcripts.`}
        >
          {browseButton}
        </EmptyState>
      );
    case 'ready':
      if (suggestions.verses.length > 0) return <SuggestionList verses={suggestions.verses} />;
      return (
        <EmptyState
          icon="create"
          title="Add a few more words"
          message="There’s nothing to match yet. Write what you saw, heard or felt, then look again."
        >
          <Button label="Keep writing" onPress={onClose} />
        </EmptyState>
      );
  }
}
