import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { createResetAction } from './actions';
import { useConfirm } from '../components';

/**
 * Asks before the user leaves a form with unsaved input. Returns `leaveScreen()`, which goes back
 * without asking, or to `parentName` if the form was opened by its URL.
 */
export const useDiscardGuard = (isDirty, parentName) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const [isLeaving, setIsLeaving] = useState(false);

  usePreventRemove(isDirty && !isLeaving, async ({ data }) => {
    const isConfirmed = await confirm({
      title: t('discard.title'),
      message: t('discard.message'),
      confirmLabel: t('discard.confirm')
    });
    if (isConfirmed) navigation.dispatch(data.action);
  });

  // Leaving waits for the render that lifts the guard.
  useEffect(() => {
    if (!isLeaving) return;
    if (navigation.canGoBack()) navigation.goBack();
    else navigation.dispatch(createResetAction(parentName));
  }, [isLeaving, navigation, parentName]);

  return () => setIsLeaving(true);
};
