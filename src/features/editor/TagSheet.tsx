import {MAX_TAG_COUNT, MAX_TAG_LENGTH} from '@hitherto/domain/entries/limits';
import {normalizeTag, splitTags, tagsSchema} from '@hitherto/domain/entries/tags';
import {type ReactElement, useState} from 'react';
import {Button} from '@/components/ui/Button';
import {Chip} from '@/components/ui/Chip';
import {IconButton} from '@/components/ui/IconButton';
import {Row} from '@/components/ui/Layout';
import {Section} from '@/components/ui/Section';
import {Sheet} from '@/components/ui/Sheet';
import {TextField} from '@/components/ui/TextField';
import {useTags} from '@/features/entries/entryQueries';

const MAX_SUGGESTION_COUNT = 12;

interface TagSheetProps {
  tags: string[];
  onChange: (tags: string[]) => void;
  onClose: () => void;
}

export function TagSheet({tags, onChange, onClose}: TagSheetProps): ReactElement {
  const {data: usedTags = []} = useTags();
  const [text, setText] = useState('');
  const [errorMessage, setErrorMessage] = useState<string>();
  const suggestions = usedTags
    .map(({tag}) => tag)
    .filter((tag) => !tags.includes(tag) && tag.includes(normalizeTag(text)))
    .slice(0, MAX_SUGGESTION_COUNT);

  /** Returns whether the tags were accepted. */
  function addTags(newTags: string[]): boolean {
    const result = tagsSchema.safeParse([...tags, ...newTags]);
    setErrorMessage(result.error?.issues[0]?.message);
    if (result.success) {
      onChange(result.data);
      setText('');
    }
    return result.success;
  }

  const addTypedTags = (): boolean => addTags(splitTags(text));

  function handleChangeText(nextText: string): void {
    setText(nextText);
    setErrorMessage(undefined);
  }

  function handleClose(): void {
    // Typed text is added on closing. Text that is refused holds the sheet open once, to say why.
    if (addTypedTags() || errorMessage) onClose();
  }

  return (
    <Sheet
      title="Tags"
      onClose={handleClose}
      footer={<Button label="Done" onPress={handleClose} />}
    >
      <TextField
        label="Add a tag"
        placeholder="water, family, healing"
        value={text}
        onChangeText={handleChangeText}
        errorMessage={errorMessage}
        maxLength={splitTags(text).length > 1 ? undefined : MAX_TAG_LENGTH}
        autoFocus
        autoCapitalize="none"
        returnKeyType="done"
        submitBehavior="submit"
        onSubmitEditing={addTypedTags}
        trailing={
          <IconButton label="Add tag" icon="add-circle" color="primary" onPress={addTypedTags} />
        }
      />
      {tags.length > 0 && (
        <Section title={`On this entry · ${tags.length} of ${MAX_TAG_COUNT}`}>
          <Row isWrapping>
            {tags.map((tag) => (
              <Chip
                key={tag}
                text={tag}
                label={`Remove ${tag}`}
                trailingIcon="close"
                isSelected
                onPress={() => onChange(tags.filter((other) => other !== tag))}
              />
            ))}
          </Row>
        </Section>
      )}
      {suggestions.length > 0 && (
        <Section title="Your tags">
          <Row isWrapping>
            {suggestions.map((tag) => (
              <Chip
                key={tag}
                text={tag}
                label={`Add ${tag}`}
                icon="add"
                onPress={() => addTags([tag])}
              />
            ))}
          </Row>
        </Section>
      )}
    </Sheet>
  );
}
