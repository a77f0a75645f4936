import { useTranslation } from 'react-i18next';

import { Badge } from '../../../components';

/** Marks data that was not fresh. */
export const FreshnessBadge = ({ status }) => {
  const { t } = useTranslation();
  if (status === 'fresh') return null;
  return (
    <Badge tone="warning" label={t(`decision.snapshot.statuses.${status}`)} />
  );
};
