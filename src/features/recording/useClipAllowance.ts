import {
  canRecordClip,
  FREE_CLIP_DURATION_SEC,
  MAX_CLIP_DURATION_SEC,
} from '@hitherto/domain/recording/limits';
import {useJournal} from '@/context/journal';
import {showToast} from '@/context/toast';
import {openPaywall, useHasPremiumAccess} from '@/features/subscription/usePremiumGate';
import {formatCount} from '@/lib/formatting';
import {getClipUsage} from './clipRepository';

export interface ClipAllowance {
  maxDurationSec: number;
  /** The next clip's number among the free clips, from 1; null with premium access. */
  freeClipNumber: number | null;
}

/** Returns a function that resolves to the next clip's limits, or opens the Paywall and resolves to null. */
export function useClipAllowance(): (onPurchase?: () => void) => Promise<ClipAllowance | null> {
  const journal = useJournal();
  const hasPremiumAccess = useHasPremiumAccess();

  return async (onPurchase) => {
    if (hasPremiumAccess) return {maxDurationSec: MAX_CLIP_DURATION_SEC, freeClipNumber: null};
    const {clipCount, deletedClipCount} = await getClipUsage(journal);
    if (canRecordClip(clipCount, hasPremiumAccess))
      return {maxDurationSec: FREE_CLIP_DURATION_SEC, freeClipNumber: clipCount + 1};

    openPaywall('recording', onPurchase);
    if (deletedClipCount > 0) {
      showToast({
        message: `Erase Recently deleted, in Settings, to free ${formatCount(deletedClipCount, 'clip')}.`,
        tone: 'error',
      });
    }
    return null;
  };
}
