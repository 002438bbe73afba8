import type {EntryFields} from '@hitherto/domain/entries/entryFields';
import {MAX_IMAGE_COUNT} from '@hitherto/domain/entries/limits';
import {type ReactElement, useEffect, useEffectEvent, useState} from 'react';
import {useFormContext} from 'react-hook-form';
import {useJournal} from '@/context/journal';
import {showToast} from '@/context/toast';
import {useAction} from '@/context/useAction';
import {addPickedImages, type ImageAdditionResult} from '@/features/media/addPickedImages';
import {
  convertToJpeg,
  isPhotoAccessRefusal,
  pickImages,
  takePendingImages,
} from '@/lib/device/imagePicker';
import {formatCount} from '@/lib/formatting';
import {useEditor} from './editorContext';
import {ToolButton} from './EditorToolbar';
import {useEditorMedia} from './useEditorMedia';

const LIMIT_MESSAGE = `An entry can have up to ${MAX_IMAGE_COUNT} photos.`;

function showError(message: string): void {
  showToast({message, tone: 'error'});
}

function reportOmissions({failedCount, excessCount}: ImageAdditionResult): void {
  if (failedCount > 0) showError(`${formatCount(failedCount, 'photo')} couldn’t be added.`);
  // Some Android pickers ignore the selection limit.
  else if (excessCount > 0) showError(`${LIMIT_MESSAGE} The rest were left out.`);
}

interface PhotoToolProps {
  onAddingChange: (isAdding: boolean) => void;
}

export function PhotoTool({onAddingChange}: PhotoToolProps): ReactElement | null {
  const journal = useJournal();
  const {entryId, saveDraftNow, isFinished} = useEditor();
  const {getValues} = useFormContext<EntryFields>();
  const remainingCount = MAX_IMAGE_COUNT - useEditorMedia('image').items.length;
  const [isAccessRefused, setIsAccessRefused] = useState(false);

  function handleFailure(error: unknown): void {
    const isRefusal = isPhotoAccessRefusal(error);
    setIsAccessRefused(isRefusal);
    showError(
      isRefusal
        ? 'Photo access is off in your phone’s settings.'
        : 'Your photos couldn’t be added.',
    );
  }

  const addImages = useAction(async (getUris: () => Promise<string[]>) => {
    onAddingChange(true);
    try {
      const result = await addPickedImages(journal, await getUris(), {
        entryId,
        removedMediaIds: getValues('removedMediaIds'),
        convertImage: convertToJpeg,
        isCancelled: isFinished,
      });
      reportOmissions(result);
    } finally {
      onAddingChange(false);
    }
  }, handleFailure);

  const addPendingImages = useEffectEvent(async () => {
    const uris = await takePendingImages().catch(handleFailure);
    if (uris?.length) await addImages.run(async () => uris);
  });
  useEffect(() => void addPendingImages(), []);

  function handlePress(): void {
    if (remainingCount <= 0) return showError(LIMIT_MESSAGE);
    // Android may destroy the activity while its picker is open.
    void addImages.run(() => saveDraftNow().then(() => pickImages(remainingCount)));
  }

  if (isAccessRefused) return null;
  return (
    <ToolButton
      label="Photo"
      icon="image-outline"
      isDisabled={addImages.isRunning}
      onPress={handlePress}
    />
  );
}
