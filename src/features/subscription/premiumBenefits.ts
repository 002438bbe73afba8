import {MIN_PATTERN_ENTRY_COUNT} from '@hitherto/domain/insights/limits';
import {
  FREE_CLIP_COUNT,
  FREE_CLIP_DURATION_SEC,
  MAX_CLIP_DURATION_SEC,
  MAX_DAILY_TRANSCRIPTION_SEC,
} from '@hitherto/domain/recording/limits';
import {MAX_SUGGESTION_COUNT} from '@hitherto/domain/scripture/suggestionContract';
import {MAX_TEAM_MEMBER_COUNT} from '@hitherto/domain/teams/limits';
import {secondsInHour, secondsInMinute} from 'date-fns/constants';
import type {IconName} from '@/components/ui/Icon';
import type {ColorName} from '@/styles/colors';
import type {PremiumFeature} from './usePremiumGate';

export interface PremiumBenefit {
  feature: PremiumFeature;
  icon: IconName;
  color: ColorName;
  /** The Paywall's title when this feature opened it. */
  headline: string;
  title: string;
  description: string;
}

const PREMIUM_BENEFITS: PremiumBenefit[] = [
  {
    feature: 'recording',
    icon: 'mic',
    color: 'needsPrayer',
    headline: 'Keep recording',
    title: 'Unlimited recordings',
    description: `Up to ${MAX_CLIP_DURATION_SEC / secondsInMinute} minutes each. The free plan keeps ${FREE_CLIP_COUNT} recordings of up to ${FREE_CLIP_DURATION_SEC / secondsInMinute} minutes.`,
  },
  {
    feature: 'transcription',
    icon: 'document-text',
    color: 'vision',
    headline: 'Turn your voice into text',
    title: 'Voice to text',
    description: `Your recording becomes a draft to edit. English, up to ${MAX_DAILY_TRANSCRIPTION_SEC / secondsInHour} hours a day.`,
  },
  {
    feature: 'insights',
    icon: 'sparkles',
    color: 'dream',
    headline: 'See what keeps coming back',
    title: 'Patterns in your journal',
    description: `Recurring themes, seasons and words, once you have ${MIN_PATTERN_ENTRY_COUNT} entries.`,
  },
  {
    feature: 'suggestions',
    icon: 'book',
    color: 'scripture',
    headline: 'Find verses for this entry',
    title: 'Scripture suggestions',
    description: `Up to ${MAX_SUGGESTION_COUNT} verses that match an entry’s words.`,
  },
  {
    feature: 'teams',
    icon: 'people',
    color: 'word',
    headline: 'Gather your team',
    title: 'Your own teams',
    description: `Up to ${MAX_TEAM_MEMBER_COUNT} people each. They join for free.`,
  },
];

/** `feature` is a route parameter, so it can be anything. */
export function findBenefit(feature: string | undefined): PremiumBenefit | undefined {
  return PREMIUM_BENEFITS.find((benefit) => benefit.feature === feature);
}

export function listBenefits(leadingBenefit: PremiumBenefit | undefined): PremiumBenefit[] {
  const otherBenefits = PREMIUM_BENEFITS.filter((benefit) => benefit !== leadingBenefit);
  return leadingBenefit ? [leadingBenefit, ...otherBenefits] : otherBenefits;
}
