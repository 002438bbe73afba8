import {MIN_PATTERN_ENTRY_COUNT} from '@hitherto/domain/insights/limits';
import type {ReactElement} from 'react';
import {AppText} from '@/components/ui/AppText';
import {Column} from '@/components/ui/Layout';
import {ProgressBar} from '@/components/ui/ProgressBar';

/** Shows how close a journal or a team is to its first patterns. */
export function ThresholdProgress({entryCount}: {entryCount: number}): ReactElement {
  const label = `${entryCount} of ${MIN_PATTERN_ENTRY_COUNT} entries`;
  return (
    <Column gap="xs">
      <ProgressBar label={label} fraction={entryCount / MIN_PATTERN_ENTRY_COUNT} />
      <AppText variant="captionStrong" color="textTertiary" isCentered aria-hidden>
        {label}
      </AppText>
    </Column>
  );
}
