import { useTranslation } from 'react-i18next';

import { MAX_MODEL_COUNT } from './comparison';
import { Button, Text } from '../../components';

const getRunLabelKey = ({ isRunning, cards }) => {
  if (isRunning) return 'dryRun.running';
  return cards.length > 0 ? 'dryRun.runAgain' : 'dryRun.run';
};

const Reason = ({ text }) => (
  <Text variant="caption" tone="secondary" className="flex-1 self-center">
    {text}
  </Text>
);

/** The children of an action bar. */
export const DryRunActions = ({ dryRun }) => {
  const { t } = useTranslation();
  const openPicker = () => dryRun.setIsPickerOpen(true);

  if (!dryRun.hasModel)
    return (
      <>
        {dryRun.keysQuery.data?.length === 0 && (
          <Reason text={t('dryRun.needsKey')} />
        )}
        <Button
          label={t('modelChoice.choose')}
          disabled={!dryRun.keysQuery.data?.length}
          className="flex-1 px-2"
          onPress={openPicker}
        />
      </>
    );

  return (
    <>
      {dryRun.canAddModel && (
        <Button
          variant="secondary"
          icon="plus"
          label={t('dryRun.addModel')}
          disabled={dryRun.isRunning}
          className="flex-1 px-2"
          onPress={openPicker}
        />
      )}
      {!dryRun.canAddModel && !dryRun.compareVersion && (
        <Reason text={t('dryRun.modelLimit', { count: MAX_MODEL_COUNT })} />
      )}
      <Button
        icon={dryRun.cards.length > 0 ? 'refresh-cw' : 'play'}
        label={t(getRunLabelKey(dryRun))}
        isLoading={dryRun.isRunning}
        className="flex-1 px-2"
        onPress={dryRun.runAll}
      />
    </>
  );
};
