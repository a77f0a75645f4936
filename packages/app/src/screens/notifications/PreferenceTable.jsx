import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useUpdatePreference } from '../../api/notifications';
import {
  ListCard,
  ListRow,
  Switch,
  Text,
  useHasLargeText
} from '../../components';
import { showErrorToast } from '../../store/toast';

const PreferenceSwitch = ({ preference, channel }) => {
  const { t } = useTranslation();
  const update = useUpdatePreference(preference.event, channel);
  return (
    <Switch
      label={t('notifications.settings.switch', {
        event: t(`notifications.events.${preference.event}.title`),
        channel: t(`notifications.channels.${channel}`)
      })}
      value={update.isPending ? update.variables : preference[channel]}
      onChange={isEnabled =>
        update.mutate(isEnabled, { onError: showErrorToast })
      }
    />
  );
};

const ChannelName = ({ channel }) => {
  const { t } = useTranslation();
  return (
    <Text variant="caption" tone="secondary">
      {t(`notifications.channels.${channel}`)}
    </Text>
  );
};

/** With large text, the cells are rows that each name their channel. */
const ChannelCells = ({ channels, renderCell }) => {
  const hasLargeText = useHasLargeText();
  return (
    <View className={hasLargeText ? undefined : 'flex-row'}>
      {channels.map(channel => (
        <View
          key={channel}
          className={
            hasLargeText
              ? 'flex-row items-center gap-3'
              : 'min-w-[60px] items-center'
          }
        >
          {renderCell(channel)}
          {hasLargeText && <ChannelName channel={channel} />}
        </View>
      ))}
    </View>
  );
};

/** One row for each event, with a switch for each of `channels`. */
export const PreferenceTable = ({ preferences, channels }) => {
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();
  return (
    <ListCard>
      <ListRow
        title={t('notifications.settings.events')}
        titleWeight="semibold"
        className="gap-1 pr-2"
        right={
          !hasLargeText && (
            <ChannelCells
              channels={channels}
              renderCell={channel => <ChannelName channel={channel} />}
            />
          )
        }
      />
      {preferences.map(preference => (
        <ListRow
          key={preference.event}
          title={t(`notifications.events.${preference.event}.title`)}
          titleWeight="medium"
          subtitle={t(`notifications.events.${preference.event}.hint`)}
          className="gap-1 py-2.5 pr-2"
          detail={
            <ChannelCells
              channels={channels}
              renderCell={channel => (
                <PreferenceSwitch preference={preference} channel={channel} />
              )}
            />
          }
        />
      ))}
    </ListCard>
  );
};
