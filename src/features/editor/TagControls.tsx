import type {EntryFields} from '@hitherto/domain/entries/entryFields';
import {type ReactElement, useState} from 'react';
import {useController} from 'react-hook-form';
import {BadgeButton} from '@/components/ui/Badge';
import {ToolButton} from './EditorToolbar';
import {TagSheet} from './TagSheet';

export function TagBadges(): ReactElement {
  const {field} = useController<EntryFields, 'tags'>({name: 'tags'});
  return (
    <>
      {field.value.map((tag) => (
        <BadgeButton
          key={tag}
          label={`Remove tag ${tag}`}
          text={tag}
          icon="pricetag"
          trailingIcon="close"
          onPress={() => field.onChange(field.value.filter((other) => other !== tag))}
        />
      ))}
    </>
  );
}

export function TagTool(): ReactElement {
  const {field} = useController<EntryFields, 'tags'>({name: 'tags'});
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ToolButton label="Tag" icon="pricetag-outline" onPress={() => setIsOpen(true)} />
      {isOpen && (
        <TagSheet tags={field.value} onChange={field.onChange} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}
