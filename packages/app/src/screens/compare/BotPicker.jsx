import { useTranslation } from 'react-i18next';

import { MAX_BOT_COUNT } from './comparisonRows';
import { useLeaderboard } from '../../api/arena';
import { useBots } from '../../api/bots';
import {
  Avatar,
  Icon,
  ListCard,
  ListRow,
  QueryState,
  SearchField,
  SectionHeader,
  Sheet,
  Text
} from '../../components';
import { formatSignedPercent, joinDetails } from '../../format';
import { useIsSignedIn } from '../../store/session';
import { MAX_SEARCH_LENGTH, useSearchText } from '../leaderboard/useSearchText';

/** `choices` are `{id, name, detail}`. */
const ChoiceList = ({ choices, botIds, onToggle }) => (
  <ListCard>
    {choices.map(({ id, name, detail }) => {
      const isChosen = botIds.includes(id);
      return (
        <ListRow
          key={id}
          role="checkbox"
          aria-checked={isChosen}
          disabled={!isChosen && botIds.length >= MAX_BOT_COUNT}
          left={<Avatar name={name} size={36} />}
          title={name}
          subtitle={detail}
          hasChevron={false}
          right={
            <Icon
              name={isChosen ? 'check-square' : 'square'}
              size={22}
              tone={isChosen ? 'primary' : 'secondary'}
            />
          }
          onPress={() => onToggle(id)}
        />
      );
    })}
  </ListCard>
);

const OwnBots = ({ search = '', ...listProps }) => {
  const { t } = useTranslation();
  const query = useBots();
  const choices = (query.data ?? [])
    .filter(({ name }) => name.toLowerCase().includes(search.toLowerCase()))
    .map(({ id, name, modelName }) => ({ id, name, detail: modelName }));
  if (query.data && choices.length === 0) return null;
  return (
    <>
      <SectionHeader title={t('compare.picker.own')} />
      <QueryState isCompact showsAge={false} query={query}>
        {() => <ChoiceList choices={choices} {...listProps} />}
      </QueryState>
    </>
  );
};

const PublicBots = ({ search, period, ...listProps }) => {
  const { t } = useTranslation();
  const query = useLeaderboard({ sort: 'roi', period, search });
  const choices = query.data?.map(row => ({
    id: row.botId,
    name: row.botName,
    detail: joinDetails([formatSignedPercent(row.roiPct), row.modelName])
  }));
  return (
    <>
      <SectionHeader
        title={t('compare.picker.public')}
        hint={query.hasNextPage && t('compare.picker.searchHint')}
      />
      <QueryState isCompact showsAge={false} query={query}>
        {() =>
          choices.length > 0 ? (
            <ChoiceList choices={choices} {...listProps} />
          ) : (
            <Text tone="secondary">
              {t(`leaderboard.${search ? 'noMatch' : 'empty'}.title`)}
            </Text>
          )
        }
      </QueryState>
    </>
  );
};

export const BotPicker = ({ isOpen, onClose, period, botIds, onToggle }) => {
  const { t } = useTranslation();
  const isSignedIn = useIsSignedIn();
  const { text, setText, search } = useSearchText();
  const count = botIds.length;

  return (
    <Sheet
      isTall
      {...{ isOpen, onClose }}
      title={t('compare.choose')}
      subtitle={t(
        count < MAX_BOT_COUNT ? 'compare.picker.count' : 'compare.picker.full',
        { count, max: MAX_BOT_COUNT }
      )}
      header={
        <SearchField
          maxLength={MAX_SEARCH_LENGTH}
          placeholder={t('leaderboard.search')}
          value={text}
          onChangeText={setText}
        />
      }
    >
      {isSignedIn && <OwnBots {...{ search, botIds, onToggle }} />}
      <PublicBots {...{ search, period, botIds, onToggle }} />
    </Sheet>
  );
};
