import { keepPreviousData } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useSettledValues } from './useSettledValues';
import { usePreview } from '../../../api/preview';
import { Text } from '../../../components';
import { formatNumber } from '../../../format';
import { useEditor } from '../EditorContext';
import { FIELDS_BY_TAB } from '../form/fields';
import { pickValues } from '../form/formValues';

// A row of one-tap fixes makes one request.
const CONTEXT_DELAY_MS = 2000;
// The server's estimate: a short word, three digits, a punctuation mark or a non-Latin character.
const TOKEN = /[A-Za-z]{1,8}|[0-9]{1,3}|\S|\n/gu;

/** The server counts the market data once for each context. The prompt is counted here. */
export const TokenEstimate = ({ isEnabled }) => {
  const { t } = useTranslation();
  const { botId } = useEditor();
  const { prompt } = useSettledValues();
  const context = pickValues(
    useSettledValues(CONTEXT_DELAY_MS),
    FIELDS_BY_TAB.context
  );
  const { data: preview } = usePreview(
    botId,
    { ...context, prompt: '' },
    {
      enabled: isEnabled && prompt !== '',
      staleTime: Infinity,
      placeholderData: keepPreviousData
    }
  );
  const promptTokenCount = prompt.match(TOKEN)?.length ?? 0;
  const count = promptTokenCount + (preview?.estimatedInputTokens ?? 0);

  return (
    <Text
      variant="caption"
      tone="secondary"
      numberOfLines={2}
      className="flex-1"
    >
      {count > 0 &&
        t(preview ? 'editor.prompt.tokensWithData' : 'editor.prompt.tokens', {
          tokens: formatNumber(Math.ceil(count / 10) * 10)
        })}
    </Text>
  );
};
