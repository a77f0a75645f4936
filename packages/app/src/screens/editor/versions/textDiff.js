import { diffArrays } from 'diff';

// A word with the whitespace before it. Chinese and Japanese have no spaces, so each character is one.
const WORD = /\s*(?:[\u3000-\u9fff]|[^\s\u3000-\u9fff]+)/g;
// The search is quadratic in the edit count. Past this, the texts count as rewritten.
const MAX_EDIT_COUNT = 600;
const CONTEXT_WORD_COUNT = 12;

const splitWords = text => ` ${text.trim()}`.match(WORD) ?? [];

const getKind = ({ added, removed }) => {
  if (added) return 'added';
  return removed ? 'removed' : 'same';
};

/** @returns {{kind: 'same' | 'added' | 'removed', words: string[]}[]} */
export const diffWords = (before, after) => {
  const [beforeWords, afterWords] = [splitWords(before), splitWords(after)];
  const changes = diffArrays(beforeWords, afterWords, {
    comparator: (first, second) => first.trimStart() === second.trimStart(),
    maxEditLength: MAX_EDIT_COUNT
  }) ?? [
    { removed: true, value: beforeWords },
    { added: true, value: afterWords }
  ];
  return changes
    .filter(change => change.value.length > 0)
    .map(change => ({ kind: getKind(change), words: change.value }));
};

/** Shortens long unchanged runs to the words next to a change. */
export const condenseParts = parts =>
  parts.map((part, index) => {
    if (part.kind !== 'same' || part.words.length <= 3 * CONTEXT_WORD_COUNT)
      return part;
    const head = index === 0 ? [] : part.words.slice(0, CONTEXT_WORD_COUNT);
    const tail =
      index === parts.length - 1 ? [] : part.words.slice(-CONTEXT_WORD_COUNT);
    return { ...part, words: [...head, ' […]', ...tail] };
  });

/** Every line of both texts, in order, with the common ones once. */
export const combineTexts = (first, second) =>
  diffArrays(first.split('\n'), second.split('\n'))
    .flatMap(change => change.value)
    .join('\n');
