import type {ReactElement} from 'react';
import {AppText} from '@/components/ui/AppText';
import {Column} from '@/components/ui/Layout';
import {spacing} from '@/styles/tokens';
import type {LegalSection} from './legalSection';

export function LegalSectionList({sections}: {sections: LegalSection[]}): ReactElement[] {
  return sections.map(({heading, paragraphs}) => (
    <Column key={heading} gap="sm" style={{paddingVertical: spacing.xs}}>
      <AppText role="heading" variant="cardTitle">
        {heading}
      </AppText>
      {paragraphs.map((paragraph) => (
        <AppText key={paragraph} color="textSecondary" selectable>
          {paragraph}
        </AppText>
      ))}
    </Column>
  ));
}
