import type { Profile } from '../../src/modules/player/player.schema.js';

const PROFILES: [Profile['displayName'], Profile['gender'], Profile['grade']][] = [
  ['Elena Rossi', 'F', 'B'],
  ['Sam Kim', 'M', 'C'],
  ['Daniel Okafor', 'M', 'A'],
  ['Priya', 'F', 'B'],
  ['Mei Lin', 'F', 'C'],
  ['Tom Hughes', 'M', 'B'],
  ['Jae-won', 'M', 'C'],
  ['Marcus', 'M', 'C'],
  ['Sofia', 'F', 'D'],
  ['Hana', 'F', 'D'],
  ['Arjun', 'M', 'B'],
  ['Wei', 'M', 'A'],
  ['Chloe', 'F', 'C'],
  ['Noor', 'unspecified', 'D'],
  ['Yuki', 'F', 'C'],
  ['Omar', 'M', 'B'],
  ['Grace', 'F', 'E'],
  ['Liam', 'M', 'D'],
  ['Tariq', 'M', 'A'],
  ['Inês', 'F', 'C'],
  ['Ben Carter', 'M', 'C'],
  ['Aisha', 'F', 'B'],
  ['Mateo', 'M', 'C'],
  ['Freya', 'F', 'D'],
  ['Kofi', 'M', 'C'],
  ['Anneliese van Dijk', 'F', 'C'],
  ['Ravi', 'M', 'E'],
  ['Lucy Tan', 'F', 'C'],
  ['Jonas', 'M', 'D'],
  ['Zara', 'F', 'E'],
];

/** The first owns the demo club; the second is the demo member. */
export const DEMO_MEMBERS = PROFILES.map(([displayName, gender, grade]) => ({
  email: `${displayName
    .normalize('NFD')
    .replace(/[^a-z]/gi, '')
    .toLowerCase()}@example.com`,
  profile: { displayName, gender, grade },
}));

export const DEMO_ACCOUNTS = ['Leader', 'Member'].map((label, index) => ({
  label,
  displayName: DEMO_MEMBERS[index]?.profile.displayName,
  email: DEMO_MEMBERS[index]?.email,
}));
