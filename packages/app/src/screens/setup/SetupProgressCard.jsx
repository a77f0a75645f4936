import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RiskAcceptanceBanner } from './RiskAcceptanceBanner';
import { SetupProgress } from './SetupProgress';
import { useSetup } from './useSetup';
import { Button, Card, Icon, Text, Touchable } from '../../components';
import { usePreferences } from '../../store/preferences';

const NextStepCard = () => {
  const { t } = useTranslation();
  const { data: checklist } = useSetup();
  const isNotificationStepSkipped = usePreferences(
    state => state.isNotificationStepSkipped
  );
  const nextStep = checklist?.nextStep;
  const isOptional = nextStep?.id === 'notifications';

  if (!nextStep || (isOptional && isNotificationStepSkipped)) return null;

  return (
    <Card className="pb-0.5">
      <SetupProgress checklist={checklist} />
      <View className="flex-row flex-wrap items-center gap-x-3">
        <Touchable
          className="min-h-11 shrink grow flex-row items-center gap-1 rounded-control"
          onPress={nextStep.open}
        >
          <Text
            variant="small"
            weight="semibold"
            tone="primary"
            className={isOptional ? 'shrink' : 'shrink grow'}
          >
            {t(`setup.${nextStep.id}.actions.${nextStep.status}`)}
          </Text>
          <Icon name="chevron-right" size={16} tone="primary" />
        </Touchable>
        {isOptional && (
          <Button
            variant="link"
            size="small"
            label={t('setup.skip')}
            onPress={() =>
              usePreferences.setState({ isNotificationStepSkipped: true })
            }
          />
        )}
      </View>
    </Card>
  );
};

/** What still keeps a bot from starting. Renders nothing once setup is complete. */
export const SetupProgressCard = () => (
  <>
    <RiskAcceptanceBanner />
    <NextStepCard />
  </>
);
