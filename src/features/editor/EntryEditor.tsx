import {type EntryFields, entryFieldsSchema} from '@hitherto/domain/entries/entryFields';
import {MAX_BODY_LENGTH, MAX_TITLE_LENGTH} from '@hitherto/domain/entries/limits';
import {zodResolver} from '@hookform/resolvers/zod';
import {type ReactElement, type ReactNode, useRef, useState} from 'react';
import {FormProvider, type Resolver, useForm} from 'react-hook-form';
import {StyleSheet} from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import {Row} from '@/components/ui/Layout';
import {EditorClips} from '@/features/recording/EditorClips';
import {RecorderNotice, type RecorderProblem} from '@/features/recording/recorder/RecorderNotice';
import {RecordTool} from '@/features/recording/recorder/RecordTool';
import {EditorScriptureBadges} from '@/features/scripture/EditorScriptureBadges';
import {EditorScriptureTool} from '@/features/scripture/EditorScriptureTool';
import {contentColumn, spacing} from '@/styles/tokens';
import {DetailChips} from './DetailChips';
import {EditorFrame} from './EditorFrame';
import {EditorImages} from './EditorImages';
import {EditorTextField} from './EditorTextField';
import {EditorToolbar, TOOLBAR_HEIGHT} from './EditorToolbar';
import {KindPicker} from './KindPicker';
import {PhotoTool} from './PhotoTool';
import {SourceNameBadge, SourceNameTool} from './SourceNameControls';
import {TagBadges, TagTool} from './TagControls';

// The form's type also allows a null kind, which the schema reports as an error.
const resolver = zodResolver(entryFieldsSchema) as Resolver<EntryFields>;

interface EntryEditorProps {
  entryId: string;
  /** Read once: a late load never overwrites what is being typed. */
  initialFields: EntryFields;
  /** The saved entry's content, or null for a new entry. */
  savedFields: EntryFields | null;
  notice?: ReactNode;
}

export function EntryEditor({
  entryId,
  initialFields,
  savedFields,
  notice,
}: EntryEditorProps): ReactElement {
  const form = useForm<EntryFields>({resolver, defaultValues: initialFields});
  const [recorderProblem, setRecorderProblem] = useState<RecorderProblem | null>(null);
  const [isAddingImages, setIsAddingImages] = useState(false);
  const scrollView = useRef<KeyboardAwareScrollViewRef>(null);

  function showRecorderProblem(problem: RecorderProblem | null): void {
    setRecorderProblem(problem);
    if (problem) scrollView.current?.scrollTo({y: 0});
  }

  return (
    <FormProvider {...form}>
      <EditorFrame entryId={entryId} savedFields={savedFields} isSaveDisabled={isAddingImages}>
        <KeyboardAwareScrollView
          ref={scrollView}
          bottomOffset={TOOLBAR_HEIGHT + spacing.xl}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="interactive"
          contentContainerStyle={[contentColumn, styles.content]}
        >
          {recorderProblem && (
            <RecorderNotice problem={recorderProblem} onDismiss={() => setRecorderProblem(null)} />
          )}
          {notice}
          <KindPicker />
          <EditorTextField
            name="title"
            label="Title"
            placeholder="Title"
            variant="entryTitle"
            maxLength={MAX_TITLE_LENGTH}
          />
          <DetailChips />
          <EditorTextField
            name="body"
            label="Entry text"
            placeholder="Write what you saw, heard or read…"
            variant="entryBody"
            maxLength={MAX_BODY_LENGTH}
          />
          <EditorClips />
          <EditorImages isAdding={isAddingImages} />
          <Row gap="none" isWrapping style={styles.badges}>
            <EditorScriptureBadges />
            <TagBadges />
            <SourceNameBadge />
          </Row>
        </KeyboardAwareScrollView>
        <EditorToolbar>
          <RecordTool onProblem={showRecorderProblem} />
          <PhotoTool onAddingChange={setIsAddingImages} />
          <EditorScriptureTool />
          <TagTool />
          <SourceNameTool />
        </EditorToolbar>
      </EditorFrame>
    </FormProvider>
  );
}

const styles = StyleSheet.create({
  content: {gap: spacing.md, paddingTop: spacing.lg, paddingBottom: spacing.xl},
  badges: {columnGap: spacing.sm},
});
