import { useTranslation } from 'react-i18next';

import { ResultCard } from './ResultCard';
import { useProviderModels } from '../../api/providerKeys';
import { Button, Card, ErrorState, IconButton } from '../../components';

/** The answer at `index` of the run. `query` is undefined while the run is being requested. */
export const VariantCard = ({ dryRun, index, choice, query, onOpenRoute }) => {
  const { t } = useTranslation();
  const { botId, compareVersion } = dryRun;
  const { data: models = [] } = useProviderModels(choice.providerKeyId);
  // With `botId`, a failure of an unsaved bot also links to the editor.
  const decision = query?.data && { ...query.data, botId };
  const modelId = decision?.model ?? choice.model;
  const modelName = models.find(({ id }) => id === modelId)?.name ?? modelId;

  if (query?.isError && !decision)
    return (
      <Card>
        <ErrorState
          isCompact
          error={query.error}
          isRetrying={query.isFetching}
          onRetry={query.refetch}
        />
      </Card>
    );

  if (compareVersion)
    return (
      <ResultCard
        title={
          index === 0
            ? t('dryRun.currentPrompt')
            : t('dryRun.version', { version: compareVersion })
        }
        initials={index === 0 ? undefined : String(compareVersion)}
        caption={modelName}
        {...{ decision, onOpenRoute }}
      />
    );

  const actions = index > 0 && (
    <>
      <Button
        variant="link"
        size="medium"
        label={t('dryRun.useModel')}
        aria-label={t('dryRun.useModelLabel', { name: modelName })}
        className="px-0"
        onPress={() => dryRun.adoptModel(index)}
      />
      <IconButton
        icon="x"
        iconSize={17}
        tone="secondary"
        label={t('dryRun.removeModel', { name: modelName })}
        onPress={() => dryRun.removeModel(index)}
      />
    </>
  );
  return (
    <ResultCard title={modelName} {...{ decision, actions, onOpenRoute }} />
  );
};
