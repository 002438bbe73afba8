import type {EntrySnapshot} from '@hitherto/domain/teams/sharedEntry';
import type {ReactElement, ReactNode} from 'react';
import {AppText} from '@/components/ui/AppText';
import {Badge} from '@/components/ui/Badge';
import {Row} from '@/components/ui/Layout';

interface SnapshotContentProps {
  snapshot: EntrySnapshot;
  /** The scripture references, shown between the body and the tags. */
  children: ReactNode;
}

export function SnapshotContent({
  snapshot: {body, tags},
  children,
}: SnapshotContentProps): ReactElement {
  return (
    <>
      {body !== '' && (
        <AppText variant="entryBody" selectable>
          {body}
        </AppText>
      )}
      {children}
      {tags.length > 0 && (
        <Row isWrapping>
          {tags.map((tag, index) => (
            <Badge key={index} text={tag} icon="pricetag" />
          ))}
        </Row>
      )}
    </>
  );
}
