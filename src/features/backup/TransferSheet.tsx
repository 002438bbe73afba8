import {useKeepAwake} from 'expo-keep-awake';
import type {ReactElement} from 'react';
import {AppText} from '@/components/ui/AppText';
import {Button} from '@/components/ui/Button';
import {Row} from '@/components/ui/Layout';
import {ProgressBar} from '@/components/ui/ProgressBar';
import {Sheet} from '@/components/ui/Sheet';
import {STAGE_LABELS} from './transferText';
import type {Transfer} from './useTransfer';

interface TransferSheetProps {
  title: string;
  transfer: Transfer;
}

/** The system suspends the app, and with it the transfer, when the screen locks. */
function KeepAwake(): null {
  useKeepAwake(undefined, {suppressDeactivateWarnings: true});
  return null;
}

/** Open while the transfer runs. Only its button cancels: a stray tap must not undo minutes of work. */
export function TransferSheet({title, transfer}: TransferSheetProps): ReactElement | null {
  const {progress, cancel} = transfer;
  if (!progress) return null;
  const stageLabel = STAGE_LABELS[progress.stage];

  return (
    <Sheet
      title={title}
      isTitleHidden
      onClose={() => undefined}
      footer={<Button label="Cancel" variant="neutral" onPress={cancel} />}
    >
      <KeepAwake />
      <AppText role="heading" variant="sectionTitle">
        {title}
      </AppText>
      <Row isSpaceBetween>
        <AppText variant="detailStrong" aria-live="polite">
          {stageLabel}
        </AppText>
        <AppText variant="detail" color="textSecondary" style={{flexShrink: 0}}>
          {Math.round(progress.fraction * 100)}%
        </AppText>
      </Row>
      <ProgressBar label={stageLabel} fraction={progress.fraction} />
      <AppText variant="detail" color="textSecondary">
        Keep Hitherto open. If you cancel, your journal stays as it was.
      </AppText>
    </Sheet>
  );
}
