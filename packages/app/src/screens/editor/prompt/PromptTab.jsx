import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, useWindowDimensions, View } from 'react-native';

import { PreviewSheet } from './PreviewSheet';
import { PromptChecks } from './PromptChecks';
import { PromptInput } from './PromptInput';
import { TemplateSheet } from './TemplateSheet';
import { TokenEstimate } from './TokenEstimate';
import { Chip, Text, TextField } from '../../../components';
import { useOpenRoute } from '../../../navigation/actions';
import { useEditor } from '../EditorContext';

const MIN_INPUT_HEIGHT = 220;

const NameField = () => {
  const { t } = useTranslation();
  const {
    field: { ref, value, onChange },
    fieldState: { error }
  } = useController({ name: 'name' });
  return (
    <TextField
      ref={ref}
      aria-label={t('editor.fields.name')}
      placeholder={t('editor.prompt.namePlaceholder')}
      autoCapitalize="words"
      enterKeyHint="done"
      value={value}
      error={error?.message}
      right={
        <Text aria-hidden variant="small" tone="secondary">
          {t('editor.fields.name')}
        </Text>
      }
      onChangeText={onChange}
    />
  );
};

/** `isWriting` leaves only the input, for use above the keyboard. */
export const PromptTab = ({ isSelected, isWriting, onFocusChange }) => {
  const { t } = useTranslation();
  const openRoute = useOpenRoute();
  const { botId, savedBot } = useEditor();
  const { fontScale } = useWindowDimensions();
  const [sheet, setSheet] = useState(null);

  const openSheet = name => {
    Keyboard.dismiss();
    setSheet(name);
  };
  const closeSheet = () => setSheet(null);

  // It scrolls only when a small screen or large text leaves the input less than its minimum.
  return (
    <ScrollView
      bounces={false}
      keyboardShouldPersistTaps="handled"
      scrollEnabled={!isWriting}
      contentContainerClassName="grow gap-2.5"
    >
      {!isWriting && <NameField />}
      {!isWriting && (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          className="-my-1 grow-0"
          contentContainerClassName="gap-1.5 py-1"
        >
          <Chip
            icon="book-open"
            label={t('templates.title')}
            className="px-1.5 min-[360px]:px-2.5"
            onPress={() => openSheet('templates')}
          />
          {savedBot && (
            <Chip
              icon="clock"
              label={t('versions.version', { version: savedBot.version })}
              className="px-1.5 min-[360px]:px-2.5"
              onPress={() => openRoute('BotVersions', { botId })}
            />
          )}
          <Chip
            icon="eye"
            label={t('editor.preview.open')}
            className="px-1.5 min-[360px]:px-2.5"
            onPress={() => openSheet('preview')}
          />
        </ScrollView>
      )}
      <View
        style={{
          flexGrow: 1,
          minHeight: isWriting ? 0 : MIN_INPUT_HEIGHT * fontScale
        }}
      >
        {/* Out of the flow, so that a long prompt scrolls inside the input instead of growing it. */}
        <View className="absolute inset-0">
          <PromptInput
            isWriting={isWriting}
            tokenEstimate={<TokenEstimate isEnabled={isSelected} />}
            onFocusChange={onFocusChange}
          />
        </View>
      </View>
      {!isWriting && <PromptChecks />}
      {sheet === 'templates' && <TemplateSheet onClose={closeSheet} />}
      {sheet === 'preview' && <PreviewSheet onClose={closeSheet} />}
    </ScrollView>
  );
};
