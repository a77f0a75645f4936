import { useEffect, useState } from 'react';

export const MAX_SEARCH_LENGTH = 80;
const SEARCH_DELAY_MS = 250;

/** Returns `{text, setText, search}`. `search` follows `text` once typing pauses. */
export const useSearchText = () => {
  const [text, setText] = useState('');
  const [settledText, setSettledText] = useState('');

  useEffect(() => {
    const timer = setTimeout(() => setSettledText(text), SEARCH_DELAY_MS);
    return () => clearTimeout(timer);
  }, [text]);

  return { text, setText, search: (text && settledText.trim()) || undefined };
};
