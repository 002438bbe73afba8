import type {EntrySnapshot, ShareAudience} from '@hitherto/domain/teams/sharedEntry';

export interface TeamPost extends Pick<
  EntrySnapshot,
  'title' | 'kind' | 'body' | 'status' | 'tags'
> {
  sharedBy: string;
  ageHours: number;
  prayerCount: number;
  audience?: ShareAudience;
  verse?: [book: string, chapter: number, verse: number];
  comments?: [authorId: string, text: string][];
  followUps?: [kind: 'note' | 'fulfillment', text: string][];
}

/** Invented content. Water, doors and bread recur, so that the team has themes. */
export const TEAM_POSTS: TeamPost[] = [
  {
    sharedBy: 'dev-leader',
    ageHours: 2,
    kind: 'vision',
    status: 'needs_prayer',
    prayerCount: 4,
    title: 'A well in the school yard',
    body: 'Children were drawing water and carrying it home to their streets. The well did not run low, however many came.\n\nI saw this while we prayed for the new term.',
    tags: ['water', 'children'],
    verse: ['Isa', 12, 3],
    comments: [
      ['seed-grace', 'I teach there on Thursdays. I will walk the yard and pray.'],
      ['seed-samuel', 'Praying for those streets by name this week.'],
      ['dev-leader', 'Thank you both. Let’s bring it on Tuesday.'],
    ],
  },
  {
    sharedBy: 'seed-grace',
    ageHours: 26,
    kind: 'word',
    status: 'fulfilled',
    prayerCount: 6,
    title: 'A table with room to spare',
    body: '“Set the table and open the door. There will be bread for everyone who comes.”',
    tags: ['provision', 'neighbors'],
    verse: ['Luke', 14, 22],
    followUps: [
      ['note', 'The hall is ours on Fridays, at no cost.'],
      ['fulfillment', 'The community meal opened on Friday, and sixty neighbors came.'],
    ],
    comments: [['dev-premium', 'Sixty! And we took bread home.']],
  },
  {
    sharedBy: 'seed-micah',
    ageHours: 50,
    kind: 'dream',
    status: 'needs_prayer',
    prayerCount: 1,
    audience: 'leaders',
    title: 'My father at the station',
    body: 'He was waiting on the far platform and I could not find the stairs. We have not spoken in six years. I am not ready to tell everyone.',
    tags: [],
  },
  {
    sharedBy: 'dev-premium',
    ageHours: 75,
    kind: 'dream',
    status: 'in_progress',
    prayerCount: 3,
    title: 'Rain on the dry field',
    body: 'The rain came at night. By morning water stood in every furrow and a river ran past the door of the barn.',
    tags: ['water', 'harvest'],
    verse: ['Joel', 2, 23],
    comments: [['dev-free', 'Praying with you, Ruth.']],
  },
  {
    sharedBy: 'seed-esther',
    ageHours: 120,
    kind: 'scripture',
    status: 'in_progress',
    prayerCount: 2,
    title: 'An open door',
    body: 'This verse met me three times in one week, just as the door to the night shelter seemed closed.',
    tags: ['doors', 'neighbors'],
    verse: ['Rev', 3, 8],
  },
  {
    sharedBy: 'seed-samuel',
    ageHours: 220,
    kind: 'vision',
    status: 'needs_prayer',
    prayerCount: 2,
    title: 'Keys on the kitchen table',
    body: 'A ring of old keys lay beside the bread. Each key had the name of a street, and each opened a door.',
    tags: ['doors'],
  },
  {
    sharedBy: 'seed-abigail',
    ageHours: 400,
    kind: 'dream',
    status: 'fulfilled',
    prayerCount: 3,
    title: 'Crossing the river with my sister',
    body: 'The water was high, but the river had stones all the way across, and we held hands.',
    tags: ['water', 'healing'],
    verse: ['Isa', 43, 2],
    followUps: [['fulfillment', 'Her scan came back clear. Thank you for carrying us.']],
  },
  {
    sharedBy: 'seed-joel',
    ageHours: 700,
    kind: 'word',
    status: 'in_progress',
    prayerCount: 1,
    title: 'Bread for the children',
    body: '“Give them something to eat.” I keep thinking of the children who come to school without breakfast.',
    tags: ['provision', 'children'],
    verse: ['Mark', 6, 37],
  },
];
