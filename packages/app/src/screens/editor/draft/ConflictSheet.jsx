import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { getConflicts, resolveConflict } from './draftState';
import { getFieldGroup } from './mergeValues';
import { useProviderKeys } from '../../../api/providerKeys';
import { Button, Card, SectionHeader, Sheet, Text } from '../../../components';
import { describeValue } from '../form/describeValue';
import { DiffText } from '../versions/DiffText';
import { combineTexts, diffWords } from '../versions/textDiff';

const Choice = ({ title, actionLabel, onChoose, children }) => (
  <Card className="gap-2">
    <Text variant="caption" weight="semibold" tone="secondary">
      {title}
    </Text>
    {children}
    <Button
      variant="secondary"
      size="medium"
      label={actionLabel}
      onPress={onChoose}
    />
  </Card>
);

const Conflict = ({ name, values, otherValues, isSaved, onResolve }) => {
  const { t } = useTranslation();
  const { data: providerKeys } = useProviderKeys();
  const isPrompt = name === 'prompt';
  const parts = useMemo(
    () => isPrompt && diffWords(otherValues.prompt, values.prompt),
    [isPrompt, otherValues.prompt, values.prompt]
  );
  const renderValue = (sideValues, side) =>
    isPrompt && sideValues.prompt.trim() ? (
      <DiffText parts={parts} side={side} isCondensed />
    ) : (
      <Text weight="semibold">
        {getFieldGroup(name)
          .map(member => describeValue(member, sideValues, providerKeys))
          .join(' · ')}
      </Text>
    );

  return (
    <View className="gap-2">
      <SectionHeader title={t(`editor.fields.${name}`)} />
      <Choice
        title={t('editor.conflict.here')}
        actionLabel={t('editor.conflict.keepHere')}
        onChoose={() => onResolve(values)}
      >
        {renderValue(values, 'added')}
      </Choice>
      <Choice
        title={t(
          isSaved
            ? 'editor.conflict.savedElsewhere'
            : 'editor.conflict.typedElsewhere'
        )}
        actionLabel={t('editor.conflict.useOther')}
        onChoose={() => onResolve(otherValues)}
      >
        {renderValue(otherValues, 'removed')}
      </Choice>
      {isPrompt && (
        <Button
          icon="git-merge"
          label={t('editor.conflict.keepBoth')}
          onPress={() =>
            onResolve({
              prompt: combineTexts(values.prompt, otherValues.prompt)
            })
          }
        />
      )}
    </View>
  );
};

const ConflictList = ({ store }) => {
  const state = useStore(store);
  return getConflicts(state).map(conflict => (
    <Conflict
      key={conflict.name}
      {...conflict}
      values={state.values}
      onResolve={chosenValues =>
        store.setState(current =>
          resolveConflict(current, conflict.name, chosenValues)
        )
      }
    />
  ));
};

export const ConflictSheet = ({ store, isOpen, onClose }) => {
  const { t } = useTranslation();
  return (
    <Sheet
      isOpen={isOpen}
      title={t('editor.conflict.title')}
      subtitle={t('editor.conflict.subtitle')}
      onClose={onClose}
    >
      <ConflictList store={store} />
    </Sheet>
  );
};
