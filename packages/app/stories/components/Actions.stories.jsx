import { View } from 'react-native';

import {
  Badge,
  Banner,
  Button,
  Chip,
  IconButton,
  Logo,
  Screen
} from '../../src/components';
import { createStory } from '../../testing/createStory';

export default { title: 'Components/Actions' };

export const All = createStory(
  () => (
    <Screen
      isLarge
      title="Actions"
      right={
        <>
          <IconButton variant="filled" icon="copy" label="Copy" />
          <IconButton variant="primary" icon="plus" label="Add" />
        </>
      }
    >
      <Button icon="plus" label="New bot" />
      <Button variant="secondary" icon="copy" label="Copy a public bot" />
      <View className="flex-row gap-2.5">
        <Button
          variant="danger"
          icon="stop-circle"
          label="Stop"
          className="flex-1"
        />
        <Button disabled icon="play" label="Start" className="flex-1" />
      </View>
      <Button isLoading label="Verifying" />
      <Button
        variant="link"
        size="small"
        label="How do I create an API wallet?"
        className="self-start"
      />
      <View className="flex-row flex-wrap gap-2">
        <Chip icon="book-open" label="Templates" />
        <Chip isSelected label="EMA" />
        <Chip isSelected={false} label="MACD" />
      </View>
      <View className="flex-row flex-wrap gap-2">
        <Badge hasDot tone="gain" label="Running" />
        <Badge hasDot tone="warning" label="Halted: daily loss" />
        <Badge tone="loss" label="Rejected" />
        <Badge tone="primary" label="Open" />
        <Badge hasDot label="Stopped" />
      </View>
      <Banner icon="smartphone" message="1 bot running on this phone" />
      <Banner
        tone="warning"
        message="Your prompt mentions MACD, but the bot can't see it."
        actionLabel="Add MACD"
      />
      <Banner
        tone="loss"
        title="Never paste your main wallet key."
        message="Use an API wallet: it can trade, but cannot withdraw."
      />
      <Logo />
    </Screen>
  ),
  { tab: 'Trade' }
);
