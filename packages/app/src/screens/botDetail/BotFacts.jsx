import { useTranslation } from 'react-i18next';

import { ListCard, ListRow } from '../../components';
import { useOpenRoute } from '../../navigation/actions';
import { HostSelector } from '../hosts/HostSelector';

export const BotFacts = ({ bot }) => {
  const { t } = useTranslation();
  const openRoute = useOpenRoute();
  return (
    <ListCard>
      <ListRow
        icon="cpu"
        title={t('botDetail.runsOn')}
        right={<HostSelector bot={bot} size="small" className="max-w-[60%]" />}
        className="py-1.5"
      />
      <ListRow
        icon={bot.isPublic ? 'globe' : 'lock'}
        title={t('botDetail.visibility')}
        value={t(bot.isPublic ? 'botDetail.public' : 'botDetail.private')}
        onPress={() =>
          openRoute('BotEditor', { botId: bot.id, tab: 'visibility' })
        }
      />
      {Boolean(bot.copiedFromName) && (
        <ListRow
          icon="copy"
          title={t('botDetail.copiedFrom')}
          value={bot.copiedFromName}
        />
      )}
    </ListCard>
  );
};
