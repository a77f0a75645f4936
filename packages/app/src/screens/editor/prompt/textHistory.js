const MAX_STEP_COUNT = 200;
const TYPING_PAUSE_MS = 1000;
// Autocorrect and input methods replace about one word. A larger change is a paste or a template.
const MAX_TYPED_LENGTH = 12;

export const createHistory = text => ({
  past: [],
  text,
  future: [],
  typedAt: null
});

const countChangedCharacters = (before, after) => {
  const maxCommonLength = Math.min(before.length, after.length);
  let start = 0;
  while (start < maxCommonLength && before[start] === after[start]) start++;
  let end = 0;
  while (
    end < maxCommonLength - start &&
    before.at(-1 - end) === after.at(-1 - end)
  )
    end++;
  return Math.max(before.length, after.length) - start - end;
};

/** Uninterrupted typing is one undo step. `now` is in milliseconds. */
export const recordText = (history, text, now) => {
  if (text === history.text) return history;
  const isTyping =
    countChangedCharacters(history.text, text) <= MAX_TYPED_LENGTH;
  const continuesStep =
    isTyping &&
    history.typedAt !== null &&
    now - history.typedAt < TYPING_PAUSE_MS;
  return {
    past: continuesStep
      ? history.past
      : [...history.past, history.text].slice(-MAX_STEP_COUNT),
    text,
    future: [],
    typedAt: isTyping ? now : null
  };
};

export const undoStep = ({ past, text, future }) => ({
  past: past.slice(0, -1),
  text: past.at(-1),
  future: [text, ...future],
  typedAt: null
});

export const redoStep = ({ past, text, future }) => ({
  past: [...past, text],
  text: future[0],
  future: future.slice(1),
  typedAt: null
});
