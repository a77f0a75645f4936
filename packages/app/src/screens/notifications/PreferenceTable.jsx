import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useUpdatePreference } from '../../api/notifications';
import { ListCard, ListRow, Switch, Text } from '../../components';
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

const ChannelColumns = ({ channels, renderCell }) => (
  <View className="flex-row">
    {channels.map(channel => (
      <View key={channel} className="w-[60px] items-center">
        {renderCell(channel)}
      </View>
    ))}
  </View>
);

/** One row for each event, with a switch for each of `channels`. */
export const PreferenceTable = ({ preferences, channels }) => {
  const { t } = useTranslation();
  const renderHeading = channel => (
    <Text
      variant="caption"
      tone="secondary"
      numberOfLines={1}
      adjustsFontSizeToFit
    >
      {t(`notifications.channels.${channel}`)}
    </Text>
  );

  return (
    <ListCard>
      <ListRow
        title={t('notifications.settings.events')}
        titleWeight="semibold"
        className="gap-1 pr-2"
        right={
          <ChannelColumns channels={channels} renderCell={renderHeading} />
        }
      />
      {preferences.map(preference => (
        <ListRow
          key={preference.event}
          title={t(`notifications.events.${preference.event}.title`)}
          titleWeight="medium"
          subtitle={t(`notifications.events.${preference.event}.hint`)}
          className="gap-1 py-2.5 pr-2"
          right={
            <ChannelColumns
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
