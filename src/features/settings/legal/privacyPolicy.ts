import {DELETED_ENTRY_RETENTION_DAYS} from '@hitherto/domain/entries/limits';
import type {LegalSection} from './legalSection';

/** What happens to photos and recordings depends on whether a MediaStore is bound. */
export function getPrivacyPolicy(hasMediaStore: boolean): LegalSection[] {
  return [
    {
      heading: 'Your journal stays on your phone',
      paragraphs: [
        'Your entries, follow-ups, drafts, collections and personal patterns are stored on this phone. We have no copy, so we can’t read them, and we can’t recover them for you.',
        hasMediaStore
          ? 'Photos and recordings are kept on this phone, and a copy is uploaded to our media storage. Deleting them for good removes that copy.'
          : 'Photos and recordings are kept on this phone too.',
        'Your phone’s own backup may include your journal. A backup or export that you make is not encrypted, so keep it somewhere safe.',
      ],
    },
    {
      heading: 'What our server keeps',
      paragraphs: [
        'Your email address and sign-in details, your name, your reminder choice, when you joined, how many recordings you have, your teams and anyone you’ve blocked. To apply limits, it also notes how much audio you transcribed recently and any invite codes that failed.',
        'If you subscribe, it keeps your plan, its dates and the store’s reference to the purchase. We give the store a random identifier for your account. We never see your payment details.',
        'The server runs on Google’s Firebase, in the United States. Google processes this data for us, and logs technical details such as IP addresses.',
      ],
    },
    {
      heading: 'What you share with a team',
      paragraphs: [
        'Nothing is shared until you choose it. Sharing puts a copy of the entry’s title, kind, date, status, text and scripture references on our server, with any tags and follow-ups that you include. Photos and recordings are never shared.',
        'The whole team can read that copy, or only its leaders if you choose. Members also see your name, comments and prayers, but not your email address. Leaders see what you report. Team themes are worked out from entries shared with the whole team.',
        'Shared entries are encrypted in transit and in storage, but not end to end. They can reveal your religious beliefs, so share only what you want your team to know. Unsharing, deleting the entry or leaving the team removes the copy.',
      ],
    },
    {
      heading: 'Transcription and suggestions',
      paragraphs: [
        'When you ask for a transcript or for verses, that one recording or text goes to our server. It is used to answer you, and is not kept or logged. It goes to no outside AI service.',
      ],
    },
    {
      heading: 'Permissions',
      paragraphs: [
        'The microphone is used only while you record. Hitherto sees only the photos that you pick. Reminders are scheduled on your phone. The app lock asks your phone to check your face, fingerprint or passcode, and never sees them.',
      ],
    },
    {
      heading: 'No ads and no tracking',
      paragraphs: ['Hitherto has no advertising or analytics. We don’t sell your data.'],
    },
    {
      heading: 'Your choices',
      paragraphs: [
        `You can change your name and export your journal in Settings. A deleted entry waits in Recently deleted for ${DELETED_ENTRY_RETENTION_DAYS} days, and is then erased.`,
        'Deleting your account erases your data from our server, usually at once and always within 30 days, and erases your journal from this phone. We keep only random identifiers: your account’s, so that it can’t be used again, and the one we gave the store, so that a subscription can be restored.',
      ],
    },
  ];
}
