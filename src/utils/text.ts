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

/** Joins the non-empty parts with a middle dot. */
export function joinDetails(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}
