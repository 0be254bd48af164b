export function normalizeText(text: string): string {
  return text.trim().normalize('NFC');
}

/** Counts code points after normalisation, as the server does. */
export function countCharacters(text: string): number {
  return [...normalizeText(text)].length;
}

/** Returns the first character of the first two words: "Tuesday Shuttlers" gives "TS". */
export function getInitials(name: string): string {
  return normalizeText(name)
    .split(/\s+/)
    .slice(0, 2)
    .map((word) => [...word][0] ?? '')
    .join('')
    .toUpperCase();
}

/** On Android, Hermes creates a Java collator for each `localeCompare` call. */
const collator = new Intl.Collator();

export function compareText(first: string, second: string): number {
  return collator.compare(first, second);
}

/** Joins the non-empty parts with a middle dot. */
export function joinDetails(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}
