import { useFormContext, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { KeyNotice } from './KeyNotice';
import { KeySelect } from './KeySelect';
import { ModelField } from './ModelField';
import { NoKeyState } from './NoKeyState';
import { ReasoningField } from './ReasoningField';
import { selectModel } from './selectModel';
import { useProviderKeys } from '../../../api/providerKeys';
import {
  ListCard,
  ListRow,
  QueryState,
  Skeleton,
  SkeletonRows
} from '../../../components';
import { useOpenRoute } from '../../../navigation/actions';
import { useEditor } from '../EditorContext';

const ADD_KEY_VALUE = 'addKey';

const ModelTabSkeleton = () => (
  <>
    <Skeleton className="w-16" />
    <Skeleton className="h-11 rounded-control" />
    <Skeleton className="w-16" />
    <SkeletonRows rowCount={5} />
  </>
);

const ModelSettings = ({ botId, providerKeys }) => {
  const { t } = useTranslation();
  const openRoute = useOpenRoute();
  const { startDryRun } = useEditor();
  const form = useFormContext();
  const { errors } = useFormState();
  const [providerKeyId, model] = useWatch({ name: ['providerKeyId', 'model'] });

  const findKey = keyId => providerKeys.find(({ id }) => id === keyId);
  const selectedKey = findKey(providerKeyId);
  // Until a key is selected, the list is the first key's, and choosing a model selects both.
  const listedKey = selectedKey ?? providerKeys[0];

  const selectKey = keyId => {
    if (keyId === ADD_KEY_VALUE) return openRoute('AddAiKey');
    const keepsModel =
      !selectedKey || selectedKey.provider === findKey(keyId).provider;
    selectModel(form, {
      providerKeyId: keyId,
      model: keepsModel ? model : null
    });
  };

  return (
    <>
      <KeySelect
        providerKeys={providerKeys}
        value={providerKeyId}
        extraOptions={[
          { value: ADD_KEY_VALUE, label: t('modelChoice.key.addAnother') }
        ]}
        error={errors.providerKeyId?.message}
        help={
          Boolean(providerKeyId) && !selectedKey && t('modelChoice.key.deleted')
        }
        onChange={selectKey}
      />
      {selectedKey && <KeyNotice providerKey={selectedKey} />}
      <ModelField
        key={listedKey.id}
        botId={botId}
        providerKeys={providerKeys}
        providerKeyId={listedKey.id}
      />
      <ReasoningField providerKeyId={listedKey.id} />
      <ListCard>
        <ListRow
          icon="columns"
          title={t('modelChoice.compare')}
          onPress={() => startDryRun({ compareModels: true })}
        />
      </ListCard>
    </>
  );
};

/** Needs the editor's FormProvider. `botId` is undefined for a new bot. */
export const ModelTab = ({ botId }) => (
  <QueryState query={useProviderKeys()} skeleton={<ModelTabSkeleton />}>
    {providerKeys =>
      providerKeys.length === 0 ? (
        <NoKeyState />
      ) : (
        <ModelSettings botId={botId} providerKeys={providerKeys} />
      )
    }
  </QueryState>
);
