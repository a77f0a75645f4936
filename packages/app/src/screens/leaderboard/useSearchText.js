import { useEffect, useState } from 'react';

export const MAX_SEARCH_LENGTH = 80;
const SEARCH_DELAY_MS = 250;

/** Returns `{text, setText, search}`. `search` follows `text` once typing pauses. */
export const useSearchText = () => {
  const [text, setText] = useState('');
  const [debouncedText, setDebouncedText] = useState('');

  useEffect(() => {
    const timer = setTimeout(() => setDebouncedText(text), SEARCH_DELAY_MS);
    return () => clearTimeout(timer);
  }, [text]);

  return { text, setText, search: (text && debouncedText.trim()) || undefined };
};
