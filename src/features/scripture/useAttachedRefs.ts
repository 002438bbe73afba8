import type {EntryFields} from '@hitherto/domain/entries/entryFields';
import {MAX_SCRIPTURE_REF_COUNT} from '@hitherto/domain/entries/limits';
import {getPassageId} from '@hitherto/domain/scripture/passages';
import type {Passage, ScriptureRef} from '@hitherto/domain/scripture/scriptureRef';
import {useController, useFormContext} from 'react-hook-form';
import {showToast} from '@/context/toast';

interface AttachedRefs {
  scriptureRefs: ScriptureRef[];
  hasPassage: (passage: Passage) => boolean;
  /** Returns whether the entry now has the passage. At the limit, a toast says why it does not. */
  attachRef: (scriptureRef: ScriptureRef) => boolean;
  removePassage: (passage: Passage) => void;
}

/** The references of the entry being edited. */
export function useAttachedRefs(): AttachedRefs {
  const {getValues} = useFormContext<EntryFields>();
  const {field} = useController<EntryFields, 'scriptureRefs'>({name: 'scriptureRefs'});

  // Changes start from `getValues`, because `field.value` is stale for a second tap in one frame.
  function listOtherRefs(passage: Passage): ScriptureRef[] {
    return getValues('scriptureRefs').filter(
      (other) => getPassageId(other) !== getPassageId(passage),
    );
  }

  function attachRef(scriptureRef: ScriptureRef): boolean {
    const otherRefs = listOtherRefs(scriptureRef);
    if (otherRefs.length >= MAX_SCRIPTURE_REF_COUNT) {
      showToast({
        message: `An entry holds up to ${MAX_SCRIPTURE_REF_COUNT} references. Remove one to add another.`,
        tone: 'error',
      });
      return false;
    }
    field.onChange([...otherRefs, scriptureRef]);
    return true;
  }

  return {
    scriptureRefs: field.value,
    hasPassage: (passage) => field.value.map(getPassageId).includes(getPassageId(passage)),
    attachRef,
    removePassage: (passage) => field.onChange(listOtherRefs(passage)),
  };
}
