/** The first letters of the first two words of `fullName`. */
export function getInitials(fullName: string): string {
  const words = fullName.match(/[\p{L}\p{N}]\S*/gu) ?? [];
  return words
    .slice(0, 2)
    .map(([firstLetter]) => firstLetter)
    .join('')
    .toUpperCase();
}
