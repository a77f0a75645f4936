import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { Button, Card, Text } from '../../components';
import { showErrorToast, showToast } from '../../store/toast';

const MONOSPACE_STYLE = {
  fontFamily: Platform.select({ ios: 'Menlo', default: 'monospace' })
};

/** A model's input or answer, character for character, with Copy. */
export const VerbatimText = ({ text }) => {
  const { t } = useTranslation();
  const copyText = () =>
    setStringAsync(text).then(
      () => showToast(t('decision.answer.copied')),
      showErrorToast
    );

  return (
    <>
      <Button
        variant="secondary"
        size="small"
        icon="copy"
        label={t('decision.answer.copy')}
        className="self-end"
        onPress={copyText}
      />
      <Card>
        <Text
          selectable
          variant="caption"
          className="leading-[18px]"
          style={MONOSPACE_STYLE}
        >
          {text}
        </Text>
      </Card>
    </>
  );
};
