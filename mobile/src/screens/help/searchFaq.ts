import type { FaqEntry } from '../../hooks/queries/faq';

const COMBINING_MARKS = /[\u0300-\u036f]/g;

function splitWords(text: string): string[] {
  const unaccented = text.toLowerCase().normalize('NFD').replace(COMBINING_MARKS, '');
  return unaccented.split(/[^a-z0-9]+/);
}

function containsWords(text: string, words: string[]): boolean {
  const normalizedText = splitWords(text).join(' ');
  return words.every((word) => normalizedText.includes(word));
}

/**
 * Returns the entries that contain every word of `search`, ignoring case and accents, with matches
 * in the question first. It runs on the cached list, so that it also works offline.
 */
export function searchFaq(entries: readonly FaqEntry[], search: string): FaqEntry[] {
  const words = splitWords(search);
  const questionMatches = entries.filter(({ question }) => containsWords(question, words));
  const allMatches = entries.filter(({ question, answer }) =>
    containsWords(`${question} ${answer}`, words),
  );
  return [...new Set([...questionMatches, ...allMatches])];
}
