import {MAX_IMAGE_COUNT} from '@hitherto/domain/entries/limits';
import {type ReactElement, useEffect, useEffectEvent, useState} from 'react';
import {useJournal} from '@/context/journal';
import {showToast} from '@/context/toast';
import {useAction} from '@/context/useAction';
import {ImageGrid} from '@/features/media/ImageGrid';
import {addDraftMedia} from '@/features/media/mediaRepository';
import {
  convertToJpeg,
  isPhotoAccessRefusal,
  pickImages,
  takePendingImages,
} from '@/lib/device/imagePicker';
import {useEditor} from './editorContext';
import {ToolButton} from './EditorToolbar';
import {useEditorMedia} from './useEditorMedia';

const LIMIT_MESSAGE = `An entry can have up to ${MAX_IMAGE_COUNT} photos.`;

export function EditorImages(): ReactElement {
  const {items, removeItem} = useEditorMedia('image');
  return <ImageGrid images={items} onRemove={removeItem} />;
}

export function PhotoTool(): ReactElement | null {
  const journal = useJournal();
  const {entryId, saveDraftNow} = useEditor();
  const remainingCount = MAX_IMAGE_COUNT - useEditorMedia('image').items.length;
  const [isAccessRefused, setIsAccessRefused] = useState(false);

  function handleFailure(error: unknown): void {
    const isRefusal = isPhotoAccessRefusal(error);
    setIsAccessRefused(isRefusal);
    showToast({
      message: isRefusal
        ? 'Photo access is off in your phone’s settings.'
        : 'That photo couldn’t be added.',
      tone: 'error',
    });
  }

  const addImages = useAction(async (getUris: () => Promise<string[]>) => {
    const uris = await getUris();
    for (const uri of uris.slice(0, remainingCount)) {
      await addDraftMedia(journal, {
        entryId,
        type: 'image',
        sourceUri: await convertToJpeg(uri),
        fileExtension: 'jpg',
      });
    }
    if (uris.length > 0) await saveDraftNow();
    // Some Android pickers ignore the selection limit.
    if (uris.length > remainingCount)
      showToast({message: `${LIMIT_MESSAGE} The rest were left out.`, tone: 'error'});
  }, handleFailure);

  const addPendingImages = useEffectEvent(() => addImages.run(takePendingImages));
  useEffect(() => void addPendingImages(), []);

  function handlePress(): void {
    if (remainingCount <= 0) return showToast({message: LIMIT_MESSAGE, tone: 'error'});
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
