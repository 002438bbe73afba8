import type {Patterns} from '@hitherto/domain/insights/computePatterns';
import type {HiddenTheme} from '@hitherto/domain/insights/hiddenTheme';
import type {StoredValue} from '@/lib/database/storedValue';

interface InsightsResult {
  patterns: Patterns;
  computedAt: number;
}

export const storedInsightsResult: StoredValue<InsightsResult | null> = {
  key: 'insightsResult',
  defaultValue: null,
};

/** When the user last asked for a recompute. */
export const storedInsightsRequestedAt: StoredValue<number | null> = {
  key: 'insightsRequestedAt',
  defaultValue: null,
};

export const storedHiddenThemes: StoredValue<HiddenTheme[]> = {
  key: 'hiddenThemes',
  defaultValue: [],
};
