import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { stopsRunningBot } from './useSaveBot';
import { Banner } from '../../components';

/** What the owner must know before Save. */
export const EditorNotices = ({ store, syncError }) => {
  const { t } = useTranslation();
  const stopsBot = useStore(store, stopsRunningBot);

  if (syncError?.status === 404)
    return <Banner tone="loss" message={t('editor.deleted')} />;
  return (
    stopsBot && (
      <Banner
        tone="warning"
        icon="pause-circle"
        message={t('editor.save.stop.notice')}
      />
    )
  );
};
