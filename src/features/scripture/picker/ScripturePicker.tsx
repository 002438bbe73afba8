import {formatScriptureRef} from '@hitherto/domain/scripture/formatScriptureRef';
import type {Passage} from '@hitherto/domain/scripture/scriptureRef';
import {type ReactElement, useState} from 'react';
import {Button} from '@/components/ui/Button';
import {SegmentedControl} from '@/components/ui/SegmentedControl';
import {Sheet} from '@/components/ui/Sheet';
import {showToast} from '@/context/toast';
import {openPaywall} from '@/features/subscription/usePremiumGate';
import {useAttachedRefs} from '../useAttachedRefs';
import {type BrowseState, getBrowsedPassage} from './browseState';
import {BrowseHeader, BrowseTab} from './BrowseTab';
import {SuggestTab} from './SuggestTab';
import {TypeTab} from './TypeTab';
import {useTypedReference} from './useTypedReference';
import {useVerseSuggestions} from './useVerseSuggestions';

const TABS = [
  {value: 'type', label: 'Type'},
  {value: 'browse', label: 'Browse'},
  {value: 'suggest', label: 'Suggest'},
] as const;
type Tab = (typeof TABS)[number]['value'];

function AttachButton({
  passage,
  onPress,
}: {
  passage: Passage | null;
  onPress: () => void;
}): ReactElement {
  const {hasPassage} = useAttachedRefs();
  if (passage && hasPassage(passage)) {
    return (
      <Button label="Already on this entry" icon="checkmark" variant="neutral" onPress={onPress} />
    );
  }
  return (
    <Button
      label={passage ? `Attach ${formatScriptureRef(passage)}` : 'Attach'}
      onPress={onPress}
    />
  );
}

/** Holds every tab's state, because the sheet's content unmounts behind the Paywall. */
export function ScripturePicker({onClose}: {onClose: () => void}): ReactElement {
  const [tab, setTab] = useState<Tab>('type');
  const [browseState, setBrowseState] = useState<BrowseState>({step: 'book'});
  const typedReference = useTypedReference();
  const suggestions = useVerseSuggestions(tab === 'suggest');
  const {hasPassage, attachRef} = useAttachedRefs();

  const typedPassage =
    typedReference.result.status === 'valid' ? typedReference.result.passage : null;
  const passage = tab === 'type' ? typedPassage : getBrowsedPassage(browseState);

  function selectTab(selectedTab: Tab): void {
    setTab(selectedTab);
    if (selectedTab === 'suggest' && suggestions.status === 'locked') openPaywall('suggestions');
  }

  function attachPassage(): void {
    if (!passage) return typedReference.revealError();
    if (hasPassage(passage)) return onClose();
    if (!attachRef({...passage, source: 'manual'})) return;
    showToast({message: `${formatScriptureRef(passage)} attached`});
    onClose();
  }

  function renderFooter(): ReactElement | null {
    if (tab === 'suggest') {
      const hasVerses = suggestions.status === 'ready' && suggestions.verses.length > 0;
      return hasVerses ? <Button label="Done" onPress={onClose} /> : null;
    }
    return tab === 'type' || passage ? (
      <AttachButton passage={passage} onPress={attachPassage} />
    ) : null;
  }

  return (
    <Sheet
      title="Add scripture"
      isFullHeight
      onClose={onClose}
      contentKey={`${tab}.${browseState.step}`}
      header={
        <>
          <SegmentedControl segments={TABS} selectedValue={tab} onSelect={selectTab} />
          {tab === 'browse' && <BrowseHeader state={browseState} onChange={setBrowseState} />}
        </>
      }
      footer={renderFooter()}
    >
      {tab === 'type' && <TypeTab reference={typedReference} onSubmit={attachPassage} />}
      {tab === 'browse' && <BrowseTab state={browseState} onChange={setBrowseState} />}
      {tab === 'suggest' && (
        <SuggestTab suggestions={suggestions} onBrowse={() => setTab('browse')} onClose={onClose} />
      )}
    </Sheet>
  );
}
