import moment from 'moment';
import { useTranslation } from 'react-i18next';

import { FreshnessBadge } from './FreshnessBadge';
import { ListCard, ListRow, SectionHeader } from '../../../components';
import { formatDate, formatDateTime } from '../../../format';

// An all-day event is a UTC date; in a zone west of UTC its midnight falls on the day before.
const formatItemTime = ({ at, isAllDay }) =>
  isAllDay
    ? formatDate(moment.utc(at).format('YYYY-MM-DD'))
    : formatDateTime(at);

const getEmptyTextKey = feed => {
  if (!feed) return 'feedOff';
  return feed.status === 'missing' ? 'feedMissing' : 'feedEmpty';
};

const FeedSection = ({ title, feed, isNewestFirst }) => {
  const { t } = useTranslation();
  const items = [...(feed?.items ?? [])];
  if (isNewestFirst) items.reverse();

  return (
    <>
      <SectionHeader
        title={title}
        right={feed && <FreshnessBadge status={feed.status} />}
      />
      <ListCard>
        {items.length === 0 && (
          <ListRow
            tone="secondary"
            title={t(`decision.snapshot.${getEmptyTextKey(feed)}`)}
          />
        )}
        {items.map((item, index) => (
          <ListRow
            key={index}
            titleWeight="normal"
            title={item.title}
            subtitle={formatItemTime(item)}
          />
        ))}
      </ListCard>
    </>
  );
};

export const SnapshotFeeds = ({ snapshot: { news, calendar } }) => {
  const { t } = useTranslation();
  return (
    <>
      <FeedSection
        isNewestFirst
        title={t('decision.snapshot.news')}
        feed={news}
      />
      <FeedSection title={t('decision.snapshot.calendar')} feed={calendar} />
    </>
  );
};
