import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SettingsSummary } from './SettingsSummary';
import { usePublicVersions } from '../../api/arena';
import {
  Badge,
  ListCardItem,
  ListRow,
  QueryState,
  Screen,
  SegmentedControl,
  Sheet
} from '../../components';
import { formatDateTime, joinDetails } from '../../format';
import { InfiniteQueryFooter, loadNextPage } from '../InfiniteQueryFooter';
import { findChangedFields } from '../editor/form/formValues';
import { VersionChanges } from '../editor/versions/VersionChanges';

const VIEWS = ['changes', 'settings'];

const VersionContent = ({ version, previous }) => {
  const { t } = useTranslation();
  const [view, setView] = useState('changes');
  if (!previous) return <SettingsSummary settings={version} />;
  return (
    <>
      <SegmentedControl
        label={t('publicProfile.versions')}
        options={VIEWS.map(value => ({
          value,
          label: t(`publicProfile.versionViews.${value}`)
        }))}
        value={view}
        onChange={setView}
      />
      {view === 'changes' ? (
        <VersionChanges before={previous} after={version} />
      ) : (
        <SettingsSummary settings={version} />
      )}
    </>
  );
};

const describeChanges = (version, previous, t) => {
  if (!previous) return version.version === 1 ? t('versions.first') : null;
  const labels = findChangedFields(previous, version).map(name =>
    t(`editor.fields.${name}`)
  );
  return labels.join(', ') || t('publicProfile.noVisibleChanges');
};

export const PublicVersionsScreen = ({ route: { params } }) => {
  const { t } = useTranslation();
  const query = usePublicVersions(params.botId);
  const [openNumber, setOpenNumber] = useState(Number(params.version));
  const versions = (query.error?.status !== 404 && query.data) || [];
  const openIndex = versions.findIndex(({ version }) => version === openNumber);

  const renderItem = ({ item, index }) => (
    <ListCardItem isFirst={index === 0} isLast={index === versions.length - 1}>
      <ListRow
        title={t('versions.version', { version: item.version })}
        titleWeight="semibold"
        subtitle={joinDetails([
          formatDateTime(item.createdAt),
          describeChanges(item, versions[index + 1], t)
        ])}
        badge={
          index === 0 && <Badge tone="primary" label={t('versions.current')} />
        }
        onPress={() => setOpenNumber(item.version)}
      />
    </ListCardItem>
  );

  return (
    <Screen
      title={t('publicProfile.versions')}
      subtitle={versions[0]?.name}
      list={{
        data: versions,
        keyExtractor: ({ version }) => String(version),
        renderItem,
        ListFooterComponent: <InfiniteQueryFooter query={query} />,
        onEndReached: () => loadNextPage(query)
      }}
      onRefresh={query.refetch}
    >
      <QueryState query={query}>{() => null}</QueryState>
      {openIndex !== -1 && (
        <Sheet
          isOpen
          isTall
          title={t('versions.version', { version: openNumber })}
          subtitle={formatDateTime(versions[openIndex].createdAt)}
          onClose={() => setOpenNumber(null)}
        >
          <VersionContent
            version={versions[openIndex]}
            previous={versions[openIndex + 1]}
          />
        </Sheet>
      )}
    </Screen>
  );
};
