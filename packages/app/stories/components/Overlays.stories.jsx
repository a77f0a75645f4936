import { useState } from 'react';

import {
  Button,
  FullScreenModal,
  ListCard,
  RadioRow,
  Screen,
  Sheet,
  Text,
  useActionMenu,
  useConfirm
} from '../../src/components';
import { showToast } from '../../src/store/toast';
import { createStory, pressButton } from '../../testing/createStory';

export default { title: 'Components/Overlays' };

const OverlaysExample = () => {
  const [isOpen, setIsOpen] = useState(false);
  const [isModalOpen, setIsModalOpen] = useState(false);
  const showMenu = useActionMenu();
  const confirm = useConfirm();

  return (
    <Screen title="Overlays">
      <Button label="Sheet" onPress={() => setIsOpen(true)} />
      <Button label="Toast" onPress={() => showToast('Trend Rider started')} />
      <Button
        label="Confirm"
        onPress={() =>
          confirm({
            title: 'Stop Trend Rider?',
            message: 'Its open position keeps its stop.',
            confirmLabel: 'Stop bot'
          })
        }
      />
      <Button
        label="Menu"
        onPress={() =>
          showMenu({
            title: 'Trend Rider',
            options: [
              { icon: 'edit-2', label: 'Edit' },
              { icon: 'trash-2', label: 'Delete', isDestructive: true }
            ]
          })
        }
      />
      <Button label="Modal" onPress={() => setIsModalOpen(true)} />
      <FullScreenModal aria-label="Models" visible={isModalOpen}>
        <Screen title="Models" onBack={() => setIsModalOpen(false)}>
          <Text>A screen above the navigator.</Text>
        </Screen>
      </FullScreenModal>
      <Sheet isOpen={isOpen} title="Runs on" onClose={() => setIsOpen(false)}>
        <ListCard>
          <RadioRow
            isSelected
            title="Server"
            subtitle="Always on"
            onPress={() => setIsOpen(false)}
          />
          <RadioRow
            isSelected={false}
            title="This phone"
            subtitle="Keeps running with the screen off"
            onPress={() => setIsOpen(false)}
          />
        </ListCard>
      </Sheet>
    </Screen>
  );
};

export const OpenSheet = createStory(OverlaysExample, {
  play: pressButton('Sheet')
});
export const Toast = createStory(OverlaysExample, {
  play: pressButton('Toast')
});
export const Confirmation = createStory(OverlaysExample, {
  play: pressButton('Confirm')
});
export const Menu = createStory(OverlaysExample, { play: pressButton('Menu') });
export const Modal = createStory(OverlaysExample, {
  play: pressButton('Modal')
});
