/**
 * Calls `onValue` when another tab stores a value under `storageKey`, or with null when it deletes
 * it. Returns the unsubscribe function.
 */
export const subscribeToOtherTabs = (storageKey, onValue) => {
  const handleStorage = ({ key, newValue }) =>
    key === storageKey && onValue(newValue);
  window.addEventListener('storage', handleStorage);
  return () => window.removeEventListener('storage', handleStorage);
};
