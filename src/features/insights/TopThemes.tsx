import type {Theme} from '@hitherto/domain/insights/computePatterns';
import {type ReactElement, useState} from 'react';
import {Button} from '@/components/ui/Button';
import {Card} from '@/components/ui/Card';
import {Section} from '@/components/ui/Section';
import {CountBar, getThemeColor} from './CountBar';
import {openInsightEntries} from './openInsightEntries';

const COLLAPSED_THEME_COUNT = 5;

function describeTerms({terms}: Theme): string | undefined {
  return terms.length > 1 ? terms.map(({label}) => label).join(', ') : undefined;
}

export function TopThemes({themes}: {themes: Theme[]}): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  const shownThemes = isExpanded ? themes : themes.slice(0, COLLAPSED_THEME_COUNT);
  const maxCount = Math.max(...themes.map(({entryIndexes}) => entryIndexes.length));

  return (
    <Section title="Top themes">
      <Card>
        {shownThemes.map((theme, themeIndex) => (
          <CountBar
            key={theme.key}
            title={theme.label}
            detail={describeTerms(theme)}
            entryCount={theme.entryIndexes.length}
            maxCount={maxCount}
            color={getThemeColor(themeIndex)}
            onPress={() => openInsightEntries({type: 'theme', id: theme.key})}
          />
        ))}
        {themes.length > COLLAPSED_THEME_COUNT && (
          <Button
            label={isExpanded ? 'Show fewer themes' : `Show all ${themes.length} themes`}
            variant="text"
            isCompact
            onPress={() => setIsExpanded(!isExpanded)}
          />
        )}
      </Card>
    </Section>
  );
}
