/** "+3.1", "−9" or "0", with a typographic minus sign. */
export function formatSigned(value: number, fractionDigits = 0): string {
  const magnitude = Math.abs(value).toFixed(fractionDigits);
  if (Number(magnitude) === 0) return magnitude;
  return `${value > 0 ? '+' : '−'}${magnitude}`;
}

/** 0.7 gives "70%". */
export function formatPercent(ratio: number): string {
  return `${Math.round(ratio * 100)}%`;
}

/** "21–18", for a score or a win–loss record. */
export function formatPair(first: number, second: number): string {
  return `${first}–${second}`;
}
