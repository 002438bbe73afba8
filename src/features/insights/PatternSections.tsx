import type {TermUsage} from '@hitherto/domain/insights/computePatterns';
import type {VisibleDateCluster} from '@hitherto/domain/insights/visiblePatterns';
import type {ReactElement} from 'react';
import {AppText} from '@/components/ui/AppText';
import {Card} from '@/components/ui/Card';
import {Chip} from '@/components/ui/Chip';
import {Row} from '@/components/ui/Layout';
import {ListRow} from '@/components/ui/ListRow';
import {ListGroup, Section} from '@/components/ui/Section';
import {STATUS_APPEARANCE} from '@/features/entries/entryAppearance';
import {formatEntryCount} from '@/lib/formatting';
import {CountBar} from './CountBar';
import type {Insights} from './insightsRepository';
import {formatDateRange} from './insightsText';
import {openInsightEntries} from './openInsightEntries';

const STATUS_ORDER = ['fulfilled', 'in_progress', 'needs_prayer'] as const;

function describeDateCluster({entryIndexes, themeLabels}: VisibleDateCluster): string {
  return [formatEntryCount(entryIndexes.length), themeLabels.join(', ')]
    .filter(Boolean)
    .join(' · ');
}

export function DateClusters({dateClusters}: {dateClusters: VisibleDateCluster[]}): ReactElement {
  return (
    <ListGroup title="Seasons">
      {dateClusters.length === 0 && (
        <ListRow
          icon="partly-sunny"
          color="word"
          title="No seasons yet"
          subtitle="A season appears when your entries, or one theme, gather around certain dates."
        />
      )}
      {dateClusters.map((cluster) => (
        <ListRow
          key={cluster.key}
          icon="partly-sunny"
          color="word"
          title={formatDateRange(cluster.startDate, cluster.endDate)}
          subtitle={describeDateCluster(cluster)}
          onPress={() => openInsightEntries({type: 'dateCluster', id: cluster.key})}
        />
      ))}
    </ListGroup>
  );
}

export function RecurringWords({words}: {words: TermUsage[]}): ReactElement | null {
  if (words.length === 0) return null;
  return (
    <Section title="Recurring words">
      <Row isWrapping>
        {words.map(({key, label, entryIndexes}) => (
          <Chip
            key={key}
            text={`${label} ${entryIndexes.length}`}
            label={`The word ${label}, ${formatEntryCount(entryIndexes.length)}`}
            onPress={() => openInsightEntries({type: 'word', id: key})}
          />
        ))}
      </Row>
    </Section>
  );
}

export function CitedScriptures({scriptures}: {scriptures: TermUsage[]}): ReactElement {
  return (
    <ListGroup title="Most-cited scriptures">
      {scriptures.length === 0 && (
        <ListRow
          icon="book"
          color="scripture"
          title="None repeated yet"
          subtitle="A passage appears here once you attach it to two entries."
        />
      )}
      {scriptures.map(({key, label, entryIndexes}) => (
        <ListRow
          key={key}
          icon="book"
          color="scripture"
          title={label}
          subtitle={formatEntryCount(entryIndexes.length)}
          onPress={() => openInsightEntries({type: 'scripture', id: key})}
        />
      ))}
    </ListGroup>
  );
}

export function StatusSummary({insights}: {insights: Insights}): ReactElement {
  const {entryCount, statusCounts} = insights;
  const waitingCount = entryCount - statusCounts.fulfilled;
  return (
    <Section title="Fulfilled and waiting">
      <Card>
        <AppText variant="cardTitle">
          {statusCounts.fulfilled.toLocaleString('en-US')} fulfilled,{' '}
          {waitingCount.toLocaleString('en-US')} waiting
        </AppText>
        {STATUS_ORDER.map((status) => (
          <CountBar
            key={status}
            title={STATUS_APPEARANCE[status].label}
            entryCount={statusCounts[status]}
            maxCount={entryCount}
            color={STATUS_APPEARANCE[status].color}
            onPress={() => openInsightEntries({type: 'status', id: status})}
          />
        ))}
      </Card>
    </Section>
  );
}
