import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DiffText } from './DiffText';
import { diffWords } from './textDiff';
import { useProviderKeys } from '../../../api/providerKeys';
import { Card, Field, Icon, ListCard, Text } from '../../../components';
import { formatNumber } from '../../../format';
import { describeValue } from '../form/describeValue';
import { findChangedFields } from '../form/formValues';

const SettingChange = ({ name, before, after }) => {
  const { t } = useTranslation();
  const label = t(`editor.fields.${name}`);
  const { data: providerKeys } = useProviderKeys();
  const [from, to] = [before, after].map(values =>
    describeValue(name, values, providerKeys)
  );
  return (
    <View
      accessible
      aria-label={t('versions.spoken.setting', { label, from, to })}
      className="min-h-12 flex-row flex-wrap items-center justify-between gap-x-3 px-3.5 py-3"
    >
      <Text>{label}</Text>
      <View className="max-w-full flex-row flex-wrap items-center gap-x-1.5">
        <Text tone="secondary" className="max-w-full">
          {from}
        </Text>
        <Icon name="arrow-right" size={14} tone="secondary" />
        <Text weight="semibold" className="max-w-full">
          {to}
        </Text>
      </View>
    </View>
  );
};

/** The prompt's word-level diff and the changed settings, from `before` to `after`. */
export const VersionChanges = ({ before, after, isFirst = false }) => {
  const { t } = useTranslation();
  const parts = useMemo(
    () => diffWords(before.prompt, after.prompt),
    [before.prompt, after.prompt]
  );
  const changedNames = findChangedFields(before, after).filter(
    name => name !== 'prompt'
  );
  const countWords = kind =>
    parts
      .filter(part => part.kind === kind)
      .reduce((count, part) => count + part.words.length, 0);
  const [added, removed] = [countWords('added'), countWords('removed')];

  return (
    <>
      {changedNames.length > 0 && (
        <Field label={t('versions.changedSettings')}>
          <ListCard>
            {changedNames.map(name => (
              <SettingChange key={name} {...{ name, before, after }} />
            ))}
          </ListCard>
        </Field>
      )}
      <Field
        label={t('editor.fields.prompt')}
        hint={
          !isFirst &&
          t(
            added + removed > 0
              ? 'versions.wordCounts'
              : 'versions.sameWording',
            { added: formatNumber(added), removed: formatNumber(removed) }
          )
        }
      >
        <Card>
          <DiffText parts={parts} />
        </Card>
      </Field>
    </>
  );
};
