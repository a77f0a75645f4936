import { useTranslation } from 'react-i18next';

import { Badge, ListCard, ListRow, SectionHeader } from '../../components';
import { useOpenRoute } from '../../navigation/actions';
import { STATUS_TONES } from '../setup/setupSteps';
import { useSetup } from '../setup/useSetup';

export const TradingSection = () => {
  const { t } = useTranslation();
  const openRoute = useOpenRoute();
  const { data: checklist } = useSetup();

  const renderStatus = stepId => {
    const status = checklist?.steps.find(({ id }) => id === stepId).status;
    return (
      status && (
        <Badge
          tone={STATUS_TONES[status]}
          label={t(`settings.trading.statuses.${status}`)}
        />
      )
    );
  };

  return (
    <>
      <SectionHeader title={t('settings.trading.title')} />
      <ListCard>
        <ListRow
          icon="check-square"
          title={t('settings.trading.setup')}
          value={
            checklist &&
            t('setup.progress', {
              doneCount: checklist.doneCount,
              stepCount: checklist.steps.length
            })
          }
          onPress={() => openRoute('Setup')}
        />
        <ListRow
          icon="link"
          title={t('settings.trading.exchange')}
          detail={renderStatus('exchange')}
          onPress={() => openRoute('ExchangeConnection')}
        />
        <ListRow
          icon="key"
          title={t('settings.trading.aiKeys')}
          detail={renderStatus('aiKey')}
          onPress={() => openRoute('AiKeys')}
        />
        <ListRow
          icon="archive"
          title={t('deletion.deletedBots.title')}
          onPress={() => openRoute('DeletedBots')}
        />
      </ListCard>
    </>
  );
};
