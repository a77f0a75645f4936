import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getDisplayStatus, STATUS_TONES } from './keyStatus';
import { PROVIDERS } from './providers';
import { useDeleteKey } from './useDeleteKey';
import { useTestProviderKey } from '../../api/providerKeys';
import {
  Avatar,
  Badge,
  Banner,
  Button,
  Card,
  Divider,
  IconButton,
  Text
} from '../../components';
import { formatRelativeTime } from '../../format';
import { showErrorToast, showToast } from '../../store/toast';

export const KeyCard = ({ providerKey, now }) => {
  const { t } = useTranslation();
  const { id, label, last4, failure, testedAt } = providerKey;
  const { name, initials } = PROVIDERS[providerKey.provider];
  const status = getDisplayStatus(providerKey);
  const keyTest = useTestProviderKey();
  const { deleteKey, isDeleting } = useDeleteKey(providerKey);

  const testKey = () =>
    keyTest.mutate(id, {
      onSuccess: result =>
        result.failure
          ? showErrorToast(result.failure)
          : showToast(t('aiKeys.works', { label })),
      onError: showErrorToast
    });

  return (
    <Card className="gap-2.5 pb-1.5">
      <View className="flex-row items-center gap-2.5">
        <Avatar name={name} initials={initials} />
        <View className="flex-1">
          <View className="flex-row flex-wrap items-center justify-between gap-x-2">
            <Text weight="semibold" className="shrink">
              {label}
            </Text>
            <Badge
              hasDot
              tone={STATUS_TONES[status]}
              label={t(`aiKeys.status.${status}`)}
            />
          </View>
          <Text
            variant="small"
            tone="secondary"
            aria-label={t('aiKeys.maskedKeyLabel', { provider: name, last4 })}
          >
            {t('aiKeys.maskedKey', { provider: name, last4 })}
          </Text>
        </View>
      </View>
      {failure && (
        <Banner
          tone={STATUS_TONES[status]}
          title={failure.message}
          message={failure.nextStep}
        />
      )}
      <Divider />
      <View className="-mt-1 flex-row items-center gap-1">
        <Text variant="small" tone="secondary" className="flex-1">
          {testedAt &&
            t('aiKeys.tested', { age: formatRelativeTime(testedAt, now) })}
          {!testedAt && status === 'untested' && t('aiKeys.testFirst')}
        </Text>
        <Button
          variant="secondary"
          size="small"
          icon="zap"
          label={t('aiKeys.test')}
          aria-label={t('aiKeys.testLabel', { label })}
          isLoading={keyTest.isPending}
          onPress={testKey}
        />
        <IconButton
          icon="trash-2"
          iconSize={18}
          tone="secondary"
          label={t('aiKeys.remove.label', { label })}
          disabled={isDeleting}
          className="-mr-2.5"
          onPress={deleteKey}
        />
      </View>
    </Card>
  );
};
