import type {ScriptureRef} from '@hitherto/domain/scripture/scriptureRef';
export function ScriptureCards(_props: {scriptureRefs: ScriptureRef[]}): null {
  return null;
}
