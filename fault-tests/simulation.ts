import type {SharedEntry} from '@hitherto/domain/teams/sharedEntry';
import type {Documents} from './firestoreModel';
import type {SimulatedPhone} from './simulatedPhone';

export const UIDS = ['ruth', 'naomi'] as const;
export const TEXT_PATTERN = /text-\d+/g;

/** What the users asked for, kept apart from the code under test. Every text is unique. */
export interface Simulation {
  phone: SimulatedPhone;
  textCount: number;
  entries: Map<string, {uid: string; body: string}>;
  /** `childTexts` are the share's follow-ups and comments. */
  shares: Map<string, {entryId: string; body: string; childTexts: string[]; hasPrayed: boolean}>;
  displayNameByUid: Map<string, string>;
  /** The block and upload documents that must end up on the server. */
  expectedPaths: Set<string>;
  /** Each text that a user chose to send, with that user's uid. */
  senderByText: Map<string, string>;
}

/** `choice` is a random natural number that selects the command's target. */
export type Command = (simulation: Simulation, choice: number) => unknown;

export function createSimulation(phone: SimulatedPhone): Simulation {
  return {
    phone,
    textCount: 0,
    entries: new Map(),
    shares: new Map(),
    displayNameByUid: new Map(),
    expectedPaths: new Set(),
    senderByText: new Map(),
  };
}

export function createText(simulation: Simulation): string {
  return `text-${simulation.textCount++}`;
}

export function markSent({phone, senderByText}: Simulation, text: string): string {
  senderByText.set(text, phone.journal.uid);
  return text;
}

export function listServerShares(documents: Documents, uid: string): SharedEntry[] {
  return [...documents].flatMap(([path, fields]) =>
    fields.sharedBy === uid ? [{...(fields as SharedEntry), id: path.split('/')[1] ?? ''}] : [],
  );
}
