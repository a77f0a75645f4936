import { useTranslation } from 'react-i18next';

import { RiskAcceptanceBanner } from './RiskAcceptanceBanner';
import { SetupProgress } from './SetupProgress';
import { STATUS_TONES } from './setupSteps';
import { useSetup } from './useSetup';
import {
  Badge,
  Banner,
  Button,
  Card,
  IconCircle,
  ListCard,
  ListRow,
  QueryState,
  Screen,
  Skeleton,
  SkeletonRows,
  Text,
  useHasLargeText
} from '../../components';
import { useOpenRoute } from '../../navigation/actions';

const StepRow = ({ step: { id, icon, status, detail, open } }) => {
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();
  const tone = STATUS_TONES[status];
  return (
    <ListRow
      left={
        !hasLargeText && (
          <IconCircle
            icon={status === 'ok' ? 'check' : icon}
            tone={status === 'missing' ? 'primary' : tone}
            size={40}
          />
        )
      }
      title={t(`setup.${id}.title`)}
      badge={<Badge tone={tone} label={t(`setup.statuses.${status}`)} />}
      subtitle={detail}
      className="gap-3 py-4"
      onPress={open}
    />
  );
};

const SetupSkeleton = () => (
  <>
    <Card className="gap-3.5">
      <Skeleton className="w-1/2" />
      <Skeleton className="h-1.5" />
    </Card>
    <SkeletonRows />
  </>
);

export const SetupScreen = () => {
  const { t } = useTranslation();
  const openRoute = useOpenRoute();
  const setup = useSetup();
  const nextStep = setup.data?.nextStep;
  const openTrade = () => openRoute('Trade');

  const footer = nextStep ? (
    <>
      <Button
        variant="secondary"
        label={t('setup.later')}
        onPress={openTrade}
      />
      <Button
        label={t(`setup.${nextStep.id}.actions.${nextStep.status}`)}
        className="flex-1"
        onPress={nextStep.open}
      />
    </>
  ) : (
    <Button
      variant={setup.data ? 'primary' : 'secondary'}
      label={t('setup.finish')}
      className="flex-1"
      onPress={openTrade}
    />
  );

  return (
    <Screen title={t('setup.title')} footer={footer} onRefresh={setup.refetch}>
      <Text tone="secondary">{t('setup.introduction')}</Text>
      <RiskAcceptanceBanner />
      <QueryState query={setup} skeleton={<SetupSkeleton />}>
        {checklist => (
          <>
            <Card>
              <SetupProgress checklist={checklist} />
            </Card>
            <ListCard>
              {checklist.steps.map(step => (
                <StepRow key={step.id} step={step} />
              ))}
            </ListCard>
            <Banner icon="shield" message={t('setup.custody')} />
          </>
        )}
      </QueryState>
    </Screen>
  );
};
