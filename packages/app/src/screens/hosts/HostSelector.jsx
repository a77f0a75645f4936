import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { listHostOptions } from './hostOptions';
import { isSameHost } from './placement';
import { useChangeHost } from './useChangeHost';
import { usePlacement, useThisDevice } from './usePlacement';
import { useDevices } from '../../api/devices';
import {
  Button,
  Icon,
  IconCircle,
  ListCard,
  QueryState,
  RadioRow,
  Sheet,
  SkeletonRows,
  Text
} from '../../components';

const getMarkIcon = ({ isOffline }, isSelected) => {
  if (isSelected) return 'check-circle';
  return isOffline ? 'wifi-off' : 'circle';
};

const OptionRow = ({ option, isSelected, onPress }) => (
  <RadioRow
    title={option.title}
    subtitle={option.subtitle}
    isSelected={isSelected}
    aria-disabled={option.isOffline}
    tone={option.isOffline ? 'secondary' : undefined}
    left={
      <IconCircle
        icon={option.icon}
        size={36}
        tone={isSelected ? 'primary' : 'secondary'}
      />
    }
    right={
      <Icon
        name={getMarkIcon(option, isSelected)}
        size={20}
        tone={isSelected ? 'primary' : 'secondary'}
      />
    }
    // Not `disabled`, which would also fade the reason.
    onPress={option.isOffline ? undefined : onPress}
  />
);

const OptionList = ({ currentHost, onSelect }) => {
  const { t } = useTranslation();
  const thisDevice = useThisDevice();
  // Whether a device is online changes without a live update.
  const query = useDevices({ staleTime: 0 });

  return (
    <QueryState
      isCompact
      query={query}
      skeleton={<SkeletonRows rowCount={3} />}
    >
      {devices => (
        <>
          <ListCard role="radiogroup">
            {listHostOptions(devices, thisDevice, currentHost).map(option => (
              <OptionRow
                key={JSON.stringify(option.host)}
                option={option}
                isSelected={isSameHost(option.host, currentHost)}
                onPress={() => onSelect(option)}
              />
            ))}
          </ListCard>
          {thisDevice.kind === null && (
            <Text variant="caption" tone="secondary" className="px-1">
              {t('hosts.selector.browserHint')}
            </Text>
          )}
        </>
      )}
    </QueryState>
  );
};

/** A button that names where the bot runs and opens the sheet. Other props go to the Button. */
export const HostSelector = ({ bot, ...buttonProps }) => {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const { host, name, label, icon } = usePlacement(bot);
  const { changeHost, isChanging } = useChangeHost(bot);

  const selectOption = option => {
    setIsOpen(false);
    changeHost(option);
  };

  return (
    <>
      <Button
        variant="secondary"
        icon={icon}
        trailingIcon="chevron-down"
        label={name}
        numberOfLines={1}
        aria-label={t('hosts.selector.open', { name: label })}
        isLoading={isChanging}
        onPress={() => setIsOpen(true)}
        {...buttonProps}
      />
      <Sheet
        isOpen={isOpen}
        title={t('hosts.selector.title')}
        subtitle={t('hosts.selector.subtitle')}
        onClose={() => setIsOpen(false)}
      >
        <OptionList currentHost={host} onSelect={selectOption} />
      </Sheet>
    </>
  );
};
