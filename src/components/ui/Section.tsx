import {Children, Fragment, type ReactElement, type ReactNode} from 'react';
import {spacing} from '@/styles/tokens';
import {AppText} from './AppText';
import {Card} from './Card';
import {Column, Divider} from './Layout';

export function SectionLabel({children}: {children: string}): ReactElement {
  return (
    <AppText role="heading" variant="label" color="textTertiary">
      {children}
    </AppText>
  );
}

export function Section({title, children}: {title?: string; children: ReactNode}): ReactElement {
  return (
    <Column gap="sm">
      {title && <SectionLabel>{title}</SectionLabel>}
      {children}
    </Column>
  );
}

/** A titled card of ListRows with a divider between each two. */
export function ListGroup({title, children}: {title?: string; children: ReactNode}): ReactElement {
  return (
    <Section title={title}>
      <Card style={{paddingVertical: spacing.xs, gap: 0}}>
        {Children.toArray(children).map((row, index) => (
          <Fragment key={index}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </Card>
    </Section>
  );
}
