import {formatScriptureRef} from '@hitherto/domain/scripture/formatScriptureRef';
import {getPassageId} from '@hitherto/domain/scripture/passages';
import type {ScriptureRef} from '@hitherto/domain/scripture/scriptureRef';
import type {ReactElement} from 'react';
import {BadgeButton} from '@/components/ui/Badge';
import {showToast} from '@/context/toast';
import {useAttachedRefs} from './useAttachedRefs';

export function EditorScriptureBadges(): ReactElement {
  const {scriptureRefs, attachRef, removePassage} = useAttachedRefs();

  function removeRef(scriptureRef: ScriptureRef): void {
    removePassage(scriptureRef);
    showToast({
      message: `${formatScriptureRef(scriptureRef)} removed`,
      action: {label: 'Undo', onPress: () => attachRef(scriptureRef)},
    });
  }

  return (
    <>
      {scriptureRefs.map((scriptureRef) => (
        <BadgeButton
          key={getPassageId(scriptureRef)}
          label={`Remove ${formatScriptureRef(scriptureRef)}`}
          text={formatScriptureRef(scriptureRef)}
          icon="book"
          trailingIcon="close"
          color="scripture"
          onPress={() => removeRef(scriptureRef)}
        />
      ))}
    </>
  );
}
