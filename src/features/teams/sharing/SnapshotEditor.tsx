import {entryContentSchema} from '@hitherto/domain/entries/entryFields';
import {MAX_BODY_LENGTH} from '@hitherto/domain/entries/limits';
import {formatScriptureRef} from '@hitherto/domain/scripture/formatScriptureRef';
import {createEntrySnapshot, type SnapshotOptions} from '@hitherto/domain/teams/entrySnapshot';
import type {EntrySnapshot} from '@hitherto/domain/teams/sharedEntry';
import type {ReactElement} from 'react';
import {AppText} from '@/components/ui/AppText';
import {Badge} from '@/components/ui/Badge';
import {Button} from '@/components/ui/Button';
import {Card} from '@/components/ui/Card';
import {Column, Row} from '@/components/ui/Layout';
import {ListRow} from '@/components/ui/ListRow';
import {Section} from '@/components/ui/Section';
import {TextField} from '@/components/ui/TextField';
import {KindLabel, StatusBadge} from '@/features/entries/EntryBadges';
import {useMedia} from '@/features/media/useMedia';
import type {Entry} from '@/lib/database/schema/journal';
import {formatLongDate} from '@/lib/formatting';
import {SnapshotContent} from '../components/SnapshotContent';

export function getCustomBodyError({customBody}: SnapshotOptions): string | undefined {
  return entryContentSchema.shape.body.safeParse(customBody).error?.issues[0]?.message;
}

function SnapshotPreview({snapshot}: {snapshot: EntrySnapshot}): ReactElement {
  return (
    <Card isFeatured>
      <Row isSpaceBetween isWrapping>
        <KindLabel kind={snapshot.kind} />
        <StatusBadge status={snapshot.status} />
      </Row>
      <Column gap="xs">
        <AppText variant="cardTitle">{snapshot.title}</AppText>
        <AppText variant="caption" color="textSecondary">
          {formatLongDate(snapshot.occurredAt)}
        </AppText>
      </Column>
      <SnapshotContent snapshot={snapshot}>
        {snapshot.scriptureRefs.length > 0 && (
          <Row isWrapping>
            {snapshot.scriptureRefs.map((ref, index) => (
              <Badge key={index} text={formatScriptureRef(ref)} icon="book" color="scripture" />
            ))}
          </Row>
        )}
      </SnapshotContent>
    </Card>
  );
}

interface SnapshotEditorProps {
  entry: Entry;
  options: SnapshotOptions;
  onChange: (options: SnapshotOptions) => void;
}

/** The choices about what is sent, and a preview of exactly that. */
export function SnapshotEditor({entry, options, onChange}: SnapshotEditorProps): ReactElement {
  const clips = useMedia(entry.id, 'audio').filter(({isDraft}) => !isDraft);
  const transcript = clips.flatMap((clip) => clip.transcript || []).join('\n\n');
  const setCustomBody = (customBody: string): void => onChange({...options, customBody});

  return (
    <>
      {entry.body === '' && (clips.length > 0 || options.customBody !== '') && (
        <Column gap="xs">
          <TextField
            label="Text to share"
            placeholder="Recordings aren’t shared. Add a line so the team knows how to pray."
            value={options.customBody}
            onChangeText={setCustomBody}
            errorMessage={getCustomBodyError(options)}
            maxLength={MAX_BODY_LENGTH}
            multiline
          />
          {transcript !== '' && options.customBody === '' && (
            <Button
              label="Use the transcript"
              icon="text-outline"
              variant="text"
              onPress={() => setCustomBody(transcript)}
            />
          )}
        </Column>
      )}
      {entry.tags.length > 0 && (
        <ListRow
          title="Include my tags"
          role="checkbox"
          isChecked={options.includesTags}
          onPress={() => onChange({...options, includesTags: !options.includesTags})}
        />
      )}
      <Section title="Exactly what they’ll see">
        <SnapshotPreview snapshot={createEntrySnapshot(entry, options)} />
        <AppText variant="detail" color="textSecondary">
          Recordings, photos, “Given by” and your follow-ups stay private, and so do later edits.
        </AppText>
      </Section>
    </>
  );
}
