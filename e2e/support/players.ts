import type { PlayerSeed } from './board';

export const CLUB_PLAYERS: PlayerSeed[] = [
  ['Daniel Okafor', 'A', 'M'],
  ['Mei Lin', 'C', 'F'],
  ['Priya', 'B', 'F'],
  ['Tom Hughes', 'B', 'M'],
  ['Jae-won', 'C', 'M'],
  ['Sofia', 'D', 'F'],
  ['Marcus', 'C', 'M'],
  ['Hana', 'D', 'F'],
  ['Arjun', 'B', 'M'],
  ['Chloe', 'C', 'F'],
  ['Wei', 'A', 'M'],
  ['Noor', 'D', 'unspecified'],
  ['Yuki', 'C', 'F'],
  ['Omar', 'B', 'M'],
  ['Grace', 'E', 'F'],
  ['Liam', 'D', 'M'],
  ['Tariq', 'A', 'M'],
  ['Ines', 'C', 'F'],
  ['Ben', 'C', 'M'],
  ['Aisha', 'B', 'F'],
  ['Kofi', 'C', 'M'],
];

/** The club's players, repeated with a number in their names once they run out. */
export function listManyPlayers(playerCount: number): PlayerSeed[] {
  return Array.from({ length: playerCount }, (_, index) => {
    const [name, grade, gender] = CLUB_PLAYERS[index % CLUB_PLAYERS.length] ?? ['Player'];
    const repeatIndex = Math.floor(index / CLUB_PLAYERS.length);
    return [repeatIndex === 0 ? name : `${name.split(' ')[0]} ${repeatIndex + 1}`, grade, gender];
  });
}
