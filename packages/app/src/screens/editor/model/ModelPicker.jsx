import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { KeySelect } from './KeySelect';
import { ModelRow } from './ModelRow';
import { ModelSearchStatus } from './ModelSearchStatus';
import { useModelSearch } from './useModelSearch';
import { useModelUsage } from './useModelUsage';
import {
  FullScreenModal,
  ListCardItem,
  Screen,
  SearchField
} from '../../../components';

/** @typedef {{providerKeyId: string, model: string}} ModelChoice */

export const isSameChoice = (first, second) =>
  first.providerKeyId === second.providerKeyId && first.model === second.model;

/**
 * Every model of the owner's keys, in a virtualized list. Needs the editor's FormProvider.
 *
 * @param {object} props
 * @param {ModelChoice[]} props.selectedChoices The list opens on the key of the first.
 * @param {(choice: ModelChoice) => void} props.onSelect
 */
export const ModelPicker = ({
  botId,
  title,
  subtitle,
  providerKeys,
  selectedChoices,
  initialSearchText,
  onSelect,
  onClose
}) => {
  const { t } = useTranslation();
  const [firstChoice] = selectedChoices;
  const initialKey =
    providerKeys.find(({ id }) => id === firstChoice.providerKeyId) ??
    providerKeys[0];
  const [providerKeyId, setProviderKeyId] = useState(initialKey.id);
  const search = useModelSearch(
    providerKeyId,
    providerKeyId === firstChoice.providerKeyId ? firstChoice.model : null,
    initialSearchText
  );
  const { usage } = useModelUsage(botId);
  const matches = search.query.isPending ? [] : search.matches;

  const selectModel = model => {
    onClose();
    onSelect({ providerKeyId, model });
  };

  const renderItem = ({ item: model, index }) => (
    <ListCardItem isFirst={index === 0} isLast={index === matches.length - 1}>
      <ModelRow
        model={model}
        usage={usage}
        isSelected={selectedChoices.some(choice =>
          isSameChoice(choice, { providerKeyId, model: model.id })
        )}
        onSelect={selectModel}
      />
    </ListCardItem>
  );

  return (
    <FullScreenModal aria-label={title} onRequestClose={onClose}>
      <Screen
        title={title}
        subtitle={subtitle}
        onBack={onClose}
        header={
          <View className="gap-2">
            {providerKeys.length > 1 && (
              <KeySelect
                label={null}
                providerKeys={providerKeys}
                value={providerKeyId}
                onChange={setProviderKeyId}
              />
            )}
            <SearchField
              placeholder={t('modelChoice.search')}
              value={search.searchText}
              onChangeText={search.setSearchText}
            />
          </View>
        }
        list={{
          data: matches,
          renderItem,
          initialNumToRender: 14,
          ListFooterComponent: (
            <View className="gap-3 pt-3">
              <ModelSearchStatus search={search} onSelect={selectModel} />
            </View>
          )
        }}
      />
    </FullScreenModal>
  );
};
