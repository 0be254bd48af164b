import { getPlayerName } from './players';
import { countCharacters, normalizeText } from './text';

interface NamedPlayer {
  id: string;
  displayName: string | null;
}

const MAX_UNSHORTENED_LENGTH = 9;

/** "Daniel Okafor" gives "Daniel O."; a short name or a single word stays whole. */
function shortenName(name: string): string {
  const [firstWord = '', ...otherWords] = name.split(' ');
  const lastInitial = [...(otherWords.at(-1) ?? '')][0];
  return lastInitial && countCharacters(name) > MAX_UNSHORTENED_LENGTH
    ? `${firstWord} ${lastInitial}.`
    : name;
}

function groupIds(entries: [id: string, name: string][]): (name: string) => string[] {
  const idsByName = new Map<string, string[]>();
  for (const [id, name] of entries)
    idsByName.set(name.toLowerCase(), [...(idsByName.get(name.toLowerCase()) ?? []), id].sort());
  return (name) => idsByName.get(name.toLowerCase()) ?? [];
}

/**
 * Returns a short, distinct label by player id. Players whose short names collide keep their full
 * names; namesakes are numbered, in the same order on every device: "Kim (1)", "Kim (2)".
 */
export function createTagLabels(players: NamedPlayer[]): Record<string, string> {
  const names = players.map((player): [string, string] => [
    player.id,
    normalizeText(getPlayerName(player)),
  ]);
  const getNamesakeIds = groupIds(names);
  const getShortNamesakeIds = groupIds(names.map(([id, name]) => [id, shortenName(name)]));

  return Object.fromEntries(
    players.map(({ id, displayName }, index) => {
      const name = names[index]?.[1] ?? '';
      if (displayName === null) return [id, name];
      const namesakeIds = getNamesakeIds(name);
      const label =
        getShortNamesakeIds(shortenName(name)).length > namesakeIds.length
          ? name
          : shortenName(name);
      return [id, namesakeIds.length > 1 ? `${label} (${namesakeIds.indexOf(id) + 1})` : label];
    }),
  );
}

/** Separates a namesake's number, so that a tag can truncate the name and keep the number. */
export function splitTagLabel(label: string): { name: string; suffix: string } {
  const suffix = / \(\d+\)$/.exec(label)?.[0] ?? '';
  return { name: label.slice(0, label.length - suffix.length), suffix: suffix.trim() };
}
