import { useTranslation } from 'react-i18next';

import { useMe } from '../../api/account';
import {
  Avatar,
  ListCard,
  ListRow,
  QueryState,
  SkeletonRows
} from '../../components';
import { formatDate } from '../../format';

export const AccountCard = () => {
  const { t } = useTranslation();
  return (
    <QueryState
      isCompact
      query={useMe()}
      skeleton={<SkeletonRows rowCount={1} />}
    >
      {({ email, createdAt }) => (
        <ListCard>
          <ListRow
            left={<Avatar name={email} />}
            title={email}
            subtitle={t('settings.account.since', {
              date: formatDate(createdAt)
            })}
          />
        </ListCard>
      )}
    </QueryState>
  );
};
