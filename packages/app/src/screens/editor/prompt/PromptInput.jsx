import { useRef, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { SectionSheet } from './SectionSheet';
import { insertSection } from './templates';
import { usePromptHistory } from './usePromptHistory';
import {
  Button,
  Divider,
  Field,
  FixedArea,
  IconButton,
  Text,
  TextInput
} from '../../../components';
import { formatNumber } from '../../../format';
import { mergeClasses } from '../../../theme/classes';
import { MAX_PROMPT_LENGTH } from '../form/fields';
import { countCharacters } from '../form/textLength';

const INPUT_STYLE = {
  flex: 1,
  lineHeight: 23,
  paddingHorizontal: 14,
  paddingTop: 12,
  paddingBottom: 4,
  textAlignVertical: 'top'
};

const HistoryButton = ({ icon, label, onPress }) => (
  <IconButton
    icon={icon}
    iconSize={18}
    label={label}
    disabled={!onPress}
    onPress={onPress}
  />
);

/** It has no `maxLength`, which would cut a long paste short without a word. */
export const PromptInput = ({ isWriting, tokenEstimate, onFocusChange }) => {
  const { t } = useTranslation();
  const {
    field: { ref, value, onChange },
    fieldState: { error }
  } = useController({ name: 'prompt' });
  const { undoEdit, redoEdit } = usePromptHistory(onChange);
  const [isFocused, setIsFocused] = useState(false);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const cursorIndex = useRef(undefined);
  const length = countCharacters(value);

  const changeFocus = hasFocus => {
    setIsFocused(hasFocus);
    onFocusChange(hasFocus);
  };
  const openSections = () => {
    Keyboard.dismiss();
    setIsSheetOpen(true);
  };
  const insertText = text => {
    onChange(insertSection(value, text, cursorIndex.current));
    setIsSheetOpen(false);
  };

  return (
    <Field error={error?.message} className="flex-1">
      <View
        className={mergeClasses(
          'flex-1 overflow-hidden rounded-card border border-border bg-surface',
          isFocused && 'border-primary',
          error && 'border-loss'
        )}
      >
        <TextInput
          ref={ref}
          multiline
          aria-label={t('editor.fields.prompt')}
          aria-invalid={Boolean(error)}
          placeholder={t('editor.prompt.placeholder')}
          value={value}
          style={INPUT_STYLE}
          onChangeText={onChange}
          onSelectionChange={event => {
            cursorIndex.current = event.nativeEvent.selection.end;
          }}
          onFocus={() => changeFocus(true)}
          onBlur={() => changeFocus(false)}
        />
        <FixedArea className="flex-row items-center gap-2 px-3.5 pb-2 pt-1">
          {tokenEstimate}
          <Text
            variant="caption"
            tone={length > MAX_PROMPT_LENGTH ? 'loss' : 'secondary'}
          >
            {t(
              length > MAX_PROMPT_LENGTH
                ? 'editor.prompt.excess'
                : 'editor.prompt.counter',
              {
                length: formatNumber(length),
                excess: formatNumber(length - MAX_PROMPT_LENGTH),
                max: formatNumber(MAX_PROMPT_LENGTH)
              }
            )}
          </Text>
        </FixedArea>
        <Divider />
        <View className="flex-row items-center pl-0.5 pr-3.5">
          <HistoryButton
            icon="corner-up-left"
            label={t('editor.prompt.undo')}
            onPress={undoEdit}
          />
          <HistoryButton
            icon="corner-up-right"
            label={t('editor.prompt.redo')}
            onPress={redoEdit}
          />
          <FixedArea className="flex-1 flex-row justify-end gap-5">
            <Button
              variant="link"
              size="small"
              icon="plus"
              label={t('editor.prompt.addSection')}
              className="min-h-11 shrink"
              onPress={openSections}
            />
            {isWriting && (
              <Button
                variant="link"
                size="small"
                label={t('common.done')}
                className="min-h-11 min-w-11"
                onPress={Keyboard.dismiss}
              />
            )}
          </FixedArea>
        </View>
      </View>
      {isSheetOpen && (
        <SectionSheet
          onInsert={insertText}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Field>
  );
};
