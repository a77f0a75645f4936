import { useTranslation } from 'react-i18next';

import { Badge, Select } from '../../../components';
import { getDisplayStatus, STATUS_TONES } from '../../aiKeys/keyStatus';
import { PROVIDERS } from '../../aiKeys/providers';

const createOption = ({ id, provider, label, last4 }) => ({
  value: id,
  label: [...new Set([PROVIDERS[provider].name, label])].join(' · '),
  detail: `•••• ${last4}`
});

/** Takes Select's props. `extraOptions` follow the keys. */
export const KeySelect = ({
  providerKeys,
  value,
  extraOptions = [],
  ...props
}) => {
  const { t } = useTranslation();
  const selectedKey = providerKeys.find(({ id }) => id === value);
  const status = selectedKey && getDisplayStatus(selectedKey);
  return (
    <Select
      icon="key"
      label={t('modelChoice.key.label')}
      placeholder={t('modelChoice.key.placeholder')}
      options={[...providerKeys.map(createOption), ...extraOptions]}
      value={value}
      right={
        status && (
          <Badge
            tone={STATUS_TONES[status]}
            label={t(`aiKeys.status.${status}`)}
          />
        )
      }
      {...props}
    />
  );
};
