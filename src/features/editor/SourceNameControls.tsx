import {type EntryFields, sourceNameSchema} from '@hitherto/domain/entries/entryFields';
import {MAX_SOURCE_NAME_LENGTH} from '@hitherto/domain/entries/limits';
import {type ReactElement, useState} from 'react';
import {useController} from 'react-hook-form';
import {BadgeButton} from '@/components/ui/Badge';
import {TextPromptSheet} from '@/components/ui/TextPromptSheet';
import {ToolButton} from './EditorToolbar';

export function SourceNameBadge(): ReactElement | null {
  const {field} = useController<EntryFields, 'sourceName'>({name: 'sourceName'});
  if (!field.value) return null;
  const text = `Given by ${field.value}`;
  return (
    <BadgeButton
      label={`Remove ${text}`}
      text={text}
      icon="person"
      trailingIcon="close"
      onPress={() => field.onChange('')}
    />
  );
}

export function SourceNameTool(): ReactElement {
  const {field} = useController<EntryFields, 'sourceName'>({name: 'sourceName'});
  const [isOpen, setIsOpen] = useState(false);

  function handleSubmit(sourceName: string): void {
    field.onChange(sourceName);
    setIsOpen(false);
  }

  return (
    <>
      <ToolButton label="Given by" icon="person-outline" onPress={() => setIsOpen(true)} />
      {isOpen && (
        <TextPromptSheet
          title="Given by"
          message="If someone else gave you this word, note who. Their name is never shared with a team."
          label="Name"
          initialValue={field.value}
          schema={sourceNameSchema}
          maxLength={MAX_SOURCE_NAME_LENGTH}
          submitLabel="Done"
          onSubmit={handleSubmit}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
