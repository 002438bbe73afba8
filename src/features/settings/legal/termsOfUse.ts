import {TRIAL_DURATION_DAYS} from '@hitherto/domain/subscription/products';
import type {LegalSection} from './legalSection';

export const TERMS_OF_USE: LegalSection[] = [
  {
    heading: 'What Hitherto is for',
    paragraphs: [
      'Hitherto helps you keep and organize dreams, visions, prophetic words and scripture revelations. By using it, you agree to these terms.',
      'It never interprets what you record. Patterns and suggested verses come from matching words, and transcripts can be wrong. None of it is spiritual, medical or professional advice.',
    ],
  },
  {
    heading: 'Your journal is yours',
    paragraphs: [
      'You own what you write and record. When you share something, you let us store it and show it to the people you chose, until you remove it.',
      'Your journal lives on your phone, and we have no copy. Make backups in Settings, and keep your password safe.',
    ],
  },
  {
    heading: 'Teams',
    paragraphs: [
      'Keep what others share in confidence. Abuse, harassment, hateful or sexual content, spam and anything unlawful are not tolerated.',
      'You can report a shared entry or a comment to the team’s leaders, and block its author. Leaders can remove content and members. You can also write to us, and we may remove content or close an account that breaks these terms.',
    ],
  },
  {
    heading: 'Premium',
    paragraphs: [
      'Premium is a subscription sold by the App Store or Google Play, at the price shown before you buy. It renews until you cancel in the store, at least a day before the period ends. Refunds are handled by the store.',
      `Each account can have one free trial of ${TRIAL_DURATION_DAYS} days. It becomes a paid subscription unless you cancel first.`,
      'If Premium ends, you keep every entry, recording, transcript and team. Deleting the app or your account does not cancel a subscription.',
    ],
  },
  {
    heading: 'Limits and changes',
    paragraphs: [
      'Hitherto is provided as it is, and its online features may sometimes be unavailable. As far as the law allows, we aren’t liable for lost data or for decisions made using the app. Your rights as a consumer are not affected.',
      'You can delete your account in Settings at any time. If these terms change, the new version appears here with the app’s update.',
    ],
  },
];
