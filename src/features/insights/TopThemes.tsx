import type {Theme} from '@hitherto/domain/insights/computePatterns';
import {type ReactElement, useState} from 'react';
import {Button} from '@/components/ui/Button';
import {Card} from '@/components/ui/Card';
import {Section} from '@/components/ui/Section';
import {spacing} from '@/styles/tokens';
import {CountBar, getThemeColor} from './CountBar';
import {describeOtherWords} from './insightsText';
import {openInsightEntries} from './openInsightEntries';
import {LEADING_THEME_COUNT} from './themeOrder';

export function TopThemes({themes}: {themes: Theme[]}): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  const shownThemes = isExpanded ? themes : themes.slice(0, LEADING_THEME_COUNT);
  const isExpandable = themes.length > LEADING_THEME_COUNT;
  const maxCount = Math.max(...themes.map(({entryIndexes}) => entryIndexes.length));

  return (
    <Section title="Top themes">
      <Card style={isExpandable && {paddingBottom: spacing.xs}}>
        {shownThemes.map((theme, themeIndex) => (
          <CountBar
            key={theme.key}
            title={theme.label}
            detail={describeOtherWords(
              theme.label,
              theme.terms.map(({label}) => label),
            )}
            entryCount={theme.entryIndexes.length}
            maxCount={maxCount}
            color={getThemeColor(themeIndex)}
            onPress={() => openInsightEntries({type: 'theme', id: theme.key})}
          />
        ))}
        {isExpandable && (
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
