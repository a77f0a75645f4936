import { createContext, useContext } from 'react';

export const EditorContext = createContext(null);

/**
 * @returns {{botId: string, savedBot: {id: string, version: number, maxDailyLossPct: number} | null, startDryRun: (params?: object) => void}}
 *   `botId` is NEW_BOT_ID and `savedBot` is null for a new bot.
 */
export const useEditor = () => useContext(EditorContext);
