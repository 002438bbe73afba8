import {MIN_PATTERN_ENTRY_COUNT} from '@hitherto/domain/insights/limits';
import type {ReactElement} from 'react';
import {AppText} from '@/components/ui/AppText';
import {Button} from '@/components/ui/Button';
import {Card} from '@/components/ui/Card';
import {ListRow} from '@/components/ui/ListRow';
import {Notice} from '@/components/ui/Notice';
import {ListGroup} from '@/components/ui/Section';
import {openPaywall} from '@/features/subscription/usePremiumGate';
import {spacing} from '@/styles/tokens';
import {describeMissingEntries} from './insightsText';

const BENEFITS = [
  {
    icon: 'bar-chart',
    color: 'vision',
    title: 'Top themes',
    subtitle: 'What keeps returning, month by month',
  },
  {
    icon: 'partly-sunny',
    color: 'word',
    title: 'Seasons',
    subtitle: 'The times when your entries gathered',
  },
  {
    icon: 'book',
    color: 'scripture',
    title: 'Words and scriptures',
    subtitle: 'The ones you come back to most',
  },
  {
    icon: 'checkmark-circle',
    color: 'fulfilled',
    title: 'Fulfilled and waiting',
    subtitle: 'How much has come to pass',
  },
] as const;

/** What a user without premium access sees on the Insights tab. */
export function InsightsOffer({entryCount}: {entryCount: number}): ReactElement {
  return (
    <>
      <Card isFeatured style={{gap: spacing.md}}>
        <AppText role="heading" variant="sectionTitle">
          See what keeps returning
        </AppText>
        <AppText color="textSecondary">
          Insights finds patterns in your own words, right on this phone. It never interprets them.
        </AppText>
        <Button label="Unlock Insights" icon="sparkles" onPress={() => openPaywall('insights')} />
      </Card>
      {entryCount < MIN_PATTERN_ENTRY_COUNT && (
        <Notice icon="create" title={describeMissingEntries(entryCount)} />
      )}
      <ListGroup title="With Premium">
        {BENEFITS.map((benefit) => (
          <ListRow key={benefit.title} {...benefit} />
        ))}
      </ListGroup>
    </>
  );
}
