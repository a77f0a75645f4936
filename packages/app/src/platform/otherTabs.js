/** Only a browser has other tabs that write the same storage. */
export const subscribeToOtherTabs = () => () => {};
