import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SnapshotAccount } from './SnapshotAccount';
import { SnapshotFeeds } from './SnapshotFeeds';
import { SnapshotMarkets } from './SnapshotMarkets';
import { ListRow, Sheet, Tabs } from '../../../components';
import { formatDateTime } from '../../../format';
import { VerbatimText } from '../VerbatimText';

const describeContents = ({ markets, news }, t) =>
  [
    t('decision.snapshot.markets', { count: markets.length }),
    news && t('decision.snapshot.headlines', { count: news.items.length })
  ]
    .filter(Boolean)
    .join(', ');

const SnapshotSheet = ({ snapshot, modelInput, ...sheetProps }) => {
  const { t } = useTranslation();
  const [tab, setTab] = useState('markets');
  const tabOptions = ['markets', 'account', 'feeds', modelInput && 'input']
    .filter(Boolean)
    .map(value => ({ value, label: t(`decision.snapshot.tabs.${value}`) }));

  return (
    <Sheet
      isTall
      subtitle={formatDateTime(snapshot.takenAt)}
      header={<Tabs options={tabOptions} value={tab} onChange={setTab} />}
      {...sheetProps}
    >
      {tab === 'markets' && <SnapshotMarkets markets={snapshot.markets} />}
      {tab === 'account' && <SnapshotAccount snapshot={snapshot} />}
      {tab === 'feeds' && <SnapshotFeeds snapshot={snapshot} />}
      {tab === 'input' && <VerbatimText text={modelInput} />}
    </Sheet>
  );
};

/** A row for a ListCard that opens the snapshot. `title` and `value` replace its default texts. */
export const SnapshotRow = ({ snapshot, modelInput, title, value }) => {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const rowTitle = title ?? t('decision.snapshot.title');

  return (
    <>
      <ListRow
        icon="eye"
        title={rowTitle}
        value={value ?? describeContents(snapshot, t)}
        onPress={() => setIsOpen(true)}
      />
      <SnapshotSheet
        {...{ snapshot, modelInput, isOpen }}
        title={rowTitle}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
};
