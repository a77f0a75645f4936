import { useTranslation } from 'react-i18next';

import {
  Banner,
  ListCard,
  ListRow,
  SkeletonGroup,
  SkeletonRows,
  Text
} from '../../../components';

/** What accompanies the rows of a `useModelSearch`: loading, failure, no match, and the typed name. */
export const ModelSearchStatus = ({ search, onSelect }) => {
  const { t } = useTranslation();
  const { query, searchText, matches, typedId } = search;
  const hasFailed = query.isError && !query.data;

  return (
    <>
      {query.isPending && (
        <SkeletonGroup>
          <SkeletonRows rowCount={4} />
        </SkeletonGroup>
      )}
      {hasFailed && (
        <Banner
          tone="warning"
          title={t('modelChoice.listFailed')}
          message={`${query.error.reason} ${t('modelChoice.typeInstead')}`}
          actionLabel={t('common.retry')}
          onAction={() => query.refetch()}
        />
      )}
      {!query.isPending &&
        matches.length === 0 &&
        (!hasFailed || Boolean(searchText)) &&
        !typedId && (
          <Text variant="small" tone="secondary" className="py-3 text-center">
            {t('modelChoice.noMatch')}
          </Text>
        )}
      {Boolean(typedId) && (
        <ListCard>
          <ListRow
            icon="edit-3"
            title={t('modelChoice.useTyped', { name: typedId })}
            subtitle={t('modelChoice.useTypedHelp')}
            hasChevron={false}
            onPress={() => onSelect(typedId)}
          />
        </ListCard>
      )}
    </>
  );
};
