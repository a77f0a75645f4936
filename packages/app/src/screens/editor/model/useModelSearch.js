import { useState } from 'react';

import { orderModels, searchModels } from './modelChoices';
import { useProviderModels } from '../../../api/providerKeys';
import { cleanPastedText } from '../../../format/pastedSecrets';
import { botSchema } from '../form/botSchema';

const modelNameSchema = botSchema.in.shape.model;

/**
 * The key's models that match the search, with `firstId` first. `typedId` is the search text if it
 * is a valid model name that no row has.
 */
export const useModelSearch = (
  providerKeyId,
  firstId,
  initialSearchText = ''
) => {
  const query = useProviderModels(providerKeyId);
  const [searchText, setSearchText] = useState(initialSearchText);

  const models = orderModels(query.data ?? [], firstId);
  const typedName = modelNameSchema.safeParse(cleanPastedText(searchText));
  const isListed = models.some(
    ({ id }) => id.toLowerCase() === typedName.data?.toLowerCase()
  );

  return {
    query,
    searchText,
    setSearchText,
    matches: searchModels(models, searchText),
    typedId: typedName.success && !isListed ? typedName.data : null
  };
};
