import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { stopsRunningBot } from './useSaveBot';
import { Banner, FixedArea } from '../../components';

const Notice = props => (
  <FixedArea>
    <Banner {...props} />
  </FixedArea>
);

/** What the owner must know before Save. */
export const EditorNotices = ({ store, syncError }) => {
  const { t } = useTranslation();
  const stopsBot = useStore(store, stopsRunningBot);
  const bot = useStore(store, state => state.remote.bot);

  if (syncError?.status === 404)
    return <Notice tone="loss" message={t('editor.deleted')} />;
  if (bot?.state === 'draft' && bot.copiedFromName)
    return (
      <Notice
        icon="copy"
        title={t('publicProfile.copying.source', { name: bot.copiedFromName })}
        message={t('publicProfile.copying.nextStep')}
      />
    );
  return (
    stopsBot && (
      <Notice
        tone="warning"
        icon="pause-circle"
        message={t('editor.save.stop.notice')}
      />
    )
  );
};
