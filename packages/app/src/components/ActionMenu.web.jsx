import { createContext, useContext, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Pressable, ScrollView, View } from 'react-native';

import { Button } from './Button';
import { Card } from './Card';
import { Text } from './Text';

// The action sheet library calls BackHandler, which logs an error in a browser.
const ShowMenuContext = createContext(null);

const MenuDialog = ({ title, message, options, onSelect }) => {
  const { t } = useTranslation();
  const cancelMenu = () => onSelect(null);

  return (
    <Modal transparent aria-label={title} onRequestClose={cancelMenu}>
      <View className="flex-1 items-center justify-end p-3 sm:justify-center">
        <Pressable
          aria-hidden
          tabIndex={-1}
          className="absolute inset-0 cursor-default bg-scrim outline-none"
          onPress={cancelMenu}
        />
        <Card className="max-h-full w-full max-w-sm p-0">
          <ScrollView contentContainerClassName="gap-2 p-4">
            {Boolean(title) && (
              <Text role="heading" aria-level={2} variant="heading">
                {title}
              </Text>
            )}
            {Boolean(message) && (
              <Text tone="secondary" className="mb-2">
                {message}
              </Text>
            )}
            {options.map(option => (
              <Button
                key={option.label}
                label={option.label}
                icon={option.icon}
                variant={option.isDestructive ? 'danger' : 'secondary'}
                onPress={() => onSelect(option)}
              />
            ))}
            <Button
              variant="link"
              label={t('common.cancel')}
              onPress={cancelMenu}
            />
          </ScrollView>
        </Card>
      </View>
    </Modal>
  );
};

export const ActionMenuProvider = ({ children }) => {
  const [menu, setMenu] = useState(null);
  const [showMenu] = useState(
    () => request => new Promise(resolve => setMenu({ ...request, resolve }))
  );

  const selectOption = option => {
    setMenu(null);
    option?.onPress?.();
    menu.resolve(option);
  };

  return (
    <ShowMenuContext value={showMenu}>
      {children}
      {menu && <MenuDialog {...menu} onSelect={selectOption} />}
    </ShowMenuContext>
  );
};

export const useActionMenu = () => useContext(ShowMenuContext);
