import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { useMarkRead } from '../../api/notifications';

/** Marks the shown notifications as read. Returns the ids of those that were unread during this visit. */
export const useNewNotificationIds = notifications => {
  const isFocused = useIsFocused();
  const { mutate: markRead } = useMarkRead();
  const [newIds, setNewIds] = useState([]);

  const unreadIds = notifications
    .filter(({ isRead }) => !isRead)
    .map(({ id }) => id);
  const addedIds = unreadIds.filter(id => !newIds.includes(id));
  if (addedIds.length > 0) setNewIds([...newIds, ...addedIds]);

  const [newestUnreadId] = unreadIds;
  useEffect(() => {
    if (isFocused && newestUnreadId) markRead(newestUnreadId);
  }, [isFocused, newestUnreadId, markRead]);

  return newIds;
};
