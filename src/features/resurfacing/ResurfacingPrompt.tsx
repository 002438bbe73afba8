import {useNavigation} from 'expo-router';
import {type ReactElement, useState} from 'react';
import {Button} from '@/components/ui/Button';
import {Row} from '@/components/ui/Layout';
import {MenuSheet} from '@/components/ui/MenuSheet';
import {HeaderButton} from '@/components/ui/ScreenHeader';
import {useJournal, useToday} from '@/context/journal';
import {showToast} from '@/context/toast';
import {useAction} from '@/context/useAction';
import {formatTimeAgo} from '@/features/followUps/followUpFormatting';
import {FollowUpSheet} from '@/features/followUps/FollowUpSheet';
import {StatusSheets} from '@/features/followUps/StatusSheets';
import {ScriptureCards} from '@/features/scripture/ScriptureCards';
import type {Entry} from '@/lib/database/schema/journal';
import {playSuccessHaptic} from '@/lib/device/haptics';
import {PromptEntryCard} from './PromptEntryCard';
import {PromptLayout} from './PromptLayout';
import {ReminderDateSheet} from './ReminderDateSheet';
import {answerPrompt} from './resurfacingRepository';
import {getPromptQuestion} from './resurfacingTexts';
import {getResurfacingMenuItems, useResurfacingPreference} from './useResurfacingPreference';

type OverlayName = 'note' | 'status' | 'menu' | 'reminder';

interface ResurfacingPromptProps {
  entry: Entry;
  /** Called before any action that could change today's pick. */
  onInteract: () => void;
  onDone: () => void;
}

export function ResurfacingPrompt({
  entry,
  onInteract,
  onDone,
}: ResurfacingPromptProps): ReactElement {
  const journal = useJournal();
  const today = useToday();
  const navigation = useNavigation();
  const [openOverlay, setOpenOverlay] = useState<OverlayName | null>(null);
  const closeOverlay = (): void => setOpenOverlay(null);

  function showOverlay(overlayName: OverlayName): void {
    onInteract();
    setOpenOverlay(overlayName);
  }

  async function skipEntry(): Promise<void> {
    await answerPrompt(journal, entry.id, null);
    onDone();
  }

  const {setReminderDate, toggleResurfacing} = useResurfacingPreference(entry, skipEntry);
  const respond = useAction(async (response: 'prayed' | 'skipped') => {
    // The second tap of a double tap arrives while the screen is closing.
    if (!navigation.isFocused()) return;
    onInteract();
    if (response === 'skipped') return skipEntry();
    await answerPrompt(journal, entry.id, {kind: 'prayed'});
    playSuccessHaptic();
    showToast({message: 'Prayer noted'});
    onDone();
  });

  return (
    <PromptLayout
      overline={formatTimeAgo(entry.occurredAt, today)}
      title={getPromptQuestion(entry)}
      actions={
        <>
          <HeaderButton
            label="More actions"
            icon="ellipsis-horizontal"
            onPress={() => showOverlay('menu')}
          />
          <Button label="Skip" variant="headerText" onPress={() => respond.run('skipped')} />
        </>
      }
      footer={
        <>
          <Button
            label="Prayed"
            icon="heart"
            variant="accent"
            onPress={() => respond.run('prayed')}
          />
          <Row isWrapping>
            <Button
              label="Add follow-up"
              variant="header"
              isFlexible
              onPress={() => showOverlay('note')}
            />
            <Button
              label="Update status"
              variant="header"
              isFlexible
              onPress={() => showOverlay('status')}
            />
          </Row>
        </>
      }
    >
      <PromptEntryCard entry={entry} />
      <ScriptureCards scriptureRefs={entry.scriptureRefs} />
      {openOverlay === 'note' && (
        <FollowUpSheet
          entry={entry}
          kind="note"
          title="Add follow-up"
          onSubmit={async (content) => {
            await answerPrompt(journal, entry.id, {kind: 'note', content});
            showToast({message: 'Follow-up saved'});
            onDone();
          }}
          onClose={closeOverlay}
        />
      )}
      {openOverlay === 'status' && (
        <StatusSheets
          entry={entry}
          saveStatus={(toStatus, content) =>
            answerPrompt(journal, entry.id, {kind: 'status_change', toStatus, content})
          }
          onDone={onDone}
          onCancel={closeOverlay}
        />
      )}
      {openOverlay === 'menu' && (
        <MenuSheet
          title="This entry"
          items={getResurfacingMenuItems(entry, {
            onRemind: () => setOpenOverlay('reminder'),
            onToggle: toggleResurfacing,
          })}
          onClose={closeOverlay}
        />
      )}
      {openOverlay === 'reminder' && (
        <ReminderDateSheet
          currentDate={entry.reminderDate}
          onSelect={setReminderDate}
          onClose={closeOverlay}
        />
      )}
    </PromptLayout>
  );
}
