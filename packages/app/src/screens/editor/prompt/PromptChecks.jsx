import { useMemo, useState } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { checkPrompt } from './promptChecks';
import { useSettledValues } from './useSettledValues';
import { useMarkets } from '../../../api/markets';
import { Banner, Button, Sheet } from '../../../components';
import { setFormValues } from '../form/formValues';

/** Shows the first finding under the prompt, and all of them in a sheet. */
export const PromptChecks = () => {
  const { t } = useTranslation();
  const form = useFormContext();
  const values = useSettledValues();
  const { data: markets } = useMarkets();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const findings = useMemo(
    () => checkPrompt(values, markets?.map(market => market.symbol) ?? []),
    [values, markets]
  );
  if (isSheetOpen && findings.length === 0) setIsSheetOpen(false);
  if (findings.length === 0) return null;

  const renderFinding = ({ message, fix }) => (
    <Banner
      key={message}
      tone="warning"
      message={message}
      actionLabel={fix?.label}
      onAction={() => setFormValues(form, fix.changes)}
    />
  );

  return (
    <View>
      {renderFinding(findings[0])}
      {findings.length > 1 && (
        <Button
          variant="link"
          size="small"
          label={t('editor.checks.showAll', { count: findings.length })}
          className="-mb-2.5 self-end"
          onPress={() => setIsSheetOpen(true)}
        />
      )}
      {isSheetOpen && (
        <Sheet
          isOpen
          title={t('editor.checks.title')}
          subtitle={t('editor.checks.subtitle')}
          onClose={() => setIsSheetOpen(false)}
        >
          {findings.map(renderFinding)}
        </Sheet>
      )}
    </View>
  );
};
