import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, View } from 'react-native';

import { Button, ListCard, ListRow, Sheet, Text } from '../../components';
import { showErrorToast } from '../../store/toast';

const API_PAGE_URL = 'https://app.hyperliquid.xyz/API';
const STEP_NAMES = ['open', 'generate', 'copy', 'authorize', 'paste'];

const StepNumber = ({ number }) => (
  <View className="min-h-6 min-w-6 items-center justify-center rounded-full bg-primary-tint">
    <Text variant="caption" weight="semibold" tone="primary">
      {number}
    </Text>
  </View>
);

export const ApiWalletGuide = () => {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <Button
        variant="link"
        size="small"
        label={t('exchange.guide.link')}
        className="-my-2 min-h-11 self-start"
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        isOpen={isOpen}
        title={t('exchange.guide.title')}
        subtitle={t('exchange.guide.subtitle')}
        onClose={() => setIsOpen(false)}
      >
        <ListCard>
          {STEP_NAMES.map((name, index) => (
            <ListRow
              key={name}
              left={<StepNumber number={index + 1} />}
              title={t(`exchange.guide.steps.${name}.title`)}
              subtitle={t(`exchange.guide.steps.${name}.detail`)}
              className="items-start"
            />
          ))}
        </ListCard>
        <Button
          role="link"
          label={t('exchange.guide.open')}
          trailingIcon="external-link"
          onPress={() => Linking.openURL(API_PAGE_URL).catch(showErrorToast)}
        />
      </Sheet>
    </>
  );
};
