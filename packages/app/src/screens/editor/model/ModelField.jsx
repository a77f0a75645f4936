import { useState } from 'react';
import { useFormContext, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { ModelPicker } from './ModelPicker';
import { ModelRow } from './ModelRow';
import { ModelSearchStatus } from './ModelSearchStatus';
import { countDailyDecisions } from './modelChoices';
import { selectModel } from './selectModel';
import { useModelSearch } from './useModelSearch';
import { useModelUsage } from './useModelUsage';
import {
  Banner,
  Field,
  ListCard,
  ListRow,
  SearchField
} from '../../../components';
import { formatNumber } from '../../../format';

const SHORTLIST_LENGTH = 5;

/** The first few models of `providerKeyId` that match the search. The picker has all of them. */
export const ModelField = ({ botId, providerKeys, providerKeyId }) => {
  const { t } = useTranslation();
  const form = useFormContext();
  const { errors } = useFormState();
  const [model, frequencyMin] = useWatch({ name: ['model', 'frequencyMin'] });
  const { usage, query: usageQuery } = useModelUsage(botId);
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  // The order changes only if the selected model would be out of view, so rows do not move under a tap.
  const [firstId, setFirstId] = useState(model);
  const search = useModelSearch(providerKeyId, firstId);
  const shortlist = search.matches.slice(0, SHORTLIST_LENGTH);
  const isSelectionHidden =
    !search.searchText && !shortlist.some(({ id }) => id === model);
  if (isSelectionHidden && firstId !== model) setFirstId(model);

  const selectChoice = choice => {
    selectModel(form, choice);
    search.setSearchText('');
    Keyboard.dismiss();
  };
  const selectModelId = id => selectChoice({ providerKeyId, model: id });
  const decisionCount = countDailyDecisions(frequencyMin);
  const modelCount = search.query.data?.length ?? 0;

  return (
    <>
      <Field
        label={t('modelChoice.label')}
        hint={t('modelChoice.estimateBasis', {
          count: decisionCount,
          formattedCount: formatNumber(decisionCount)
        })}
        error={errors.model?.message}
      >
        <SearchField
          placeholder={t('modelChoice.search')}
          value={search.searchText}
          onChangeText={search.setSearchText}
        />
      </Field>
      {!search.query.isPending && shortlist.length > 0 && (
        <ListCard role="radiogroup" aria-label={t('modelChoice.label')}>
          {shortlist.map(item => (
            <ModelRow
              key={item.id}
              model={item}
              usage={usage}
              isSelected={item.id === model}
              onSelect={selectModelId}
            />
          ))}
          {search.matches.length > SHORTLIST_LENGTH && (
            <ListRow
              tone="primary"
              titleWeight="medium"
              icon="list"
              title={t('modelChoice.showAll', {
                formattedCount: formatNumber(
                  search.searchText ? search.matches.length : modelCount
                )
              })}
              onPress={() => setIsPickerOpen(true)}
            />
          )}
        </ListCard>
      )}
      <ModelSearchStatus search={search} onSelect={selectModelId} />
      {usageQuery.isError && modelCount > 0 && (
        <Banner
          tone="secondary"
          title={t('modelChoice.estimateFailed')}
          message={usageQuery.error.reason}
          actionLabel={t('common.retry')}
          onAction={() => usageQuery.refetch()}
        />
      )}
      {isPickerOpen && (
        <ModelPicker
          botId={botId}
          title={t('modelChoice.choose')}
          providerKeys={providerKeys}
          initialSearchText={search.searchText}
          selectedChoices={[{ providerKeyId, model }]}
          onSelect={selectChoice}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
};
