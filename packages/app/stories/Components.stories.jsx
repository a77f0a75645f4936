import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';

import {
  Avatar,
  Badge,
  Banner,
  Button,
  Card,
  Checkbox,
  Chip,
  Divider,
  EmptyState,
  EquityChart,
  ErrorState,
  Field,
  FormTextField,
  Icon,
  IconButton,
  IconCircle,
  ListCard,
  ListRow,
  Logo,
  NextPageStatus,
  ProgressBar,
  RadioRow,
  RecoveryScreen,
  Screen,
  SearchField,
  SectionHeader,
  SegmentedControl,
  Select,
  Sheet,
  SignedAmount,
  Skeleton,
  SkeletonGroup,
  SkeletonRows,
  Slider,
  Sparkline,
  Spinner,
  Stat,
  Switch,
  SwitchRow,
  Tabs,
  Text,
  TextField,
  Touchable,
  useConfirm
} from '../src/components';
import { formatSignedPercent } from '../src/format';
import { NotFoundScreen } from '../src/navigation/NotFoundScreen';
import { showToast } from '../src/store/toast';
import { createStory, pressButton } from '../testing/createStory';

export default { title: 'Components' };

const toOptions = labels => labels.map(label => ({ value: label, label }));

const createPoints = slope =>
  Array.from({ length: 90 }, (_, index) => ({
    at: Date.UTC(2026, 11, 11) + index * 8 * 3600 * 1000,
    value:
      5000 +
      index * slope +
      Math.sin(index / 6) * 45 +
      Math.sin(index * 1.7) * 14
  }));

const risingPoints = createPoints(7);
const fallingPoints = createPoints(-3);

export const Actions = createStory(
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

const InputsExample = () => {
  const [tab, setTab] = useState('Risk');
  const [frequency, setFrequency] = useState('5m');
  const [provider, setProvider] = useState('OpenRouter');
  const [search, setSearch] = useState('');
  const [leverage, setLeverage] = useState(5);
  const [isOn, setIsOn] = useState(true);

  return (
    <Screen
      title="Inputs"
      subtitle="Step 1 of 3"
      header={
        <Tabs
          options={toOptions([
            'Prompt',
            'Context',
            'Risk',
            'Model',
            'Visibility'
          ])}
          value={tab}
          onChange={setTab}
        />
      }
      footer={
        <>
          <Button
            variant="secondary"
            icon="zap"
            label="Dry run"
            className="flex-1"
          />
          <Button label="Save" className="flex-1" />
        </>
      }
    >
      <SegmentedControl
        label="Decide every"
        options={toOptions(['1m', '5m', '15m', '1h', '4h', '1d'])}
        value={frequency}
        onChange={setFrequency}
      />
      <Select
        label="Provider"
        icon="key"
        options={toOptions(['OpenAI', 'Anthropic', 'OpenRouter'])}
        value={provider}
        onChange={setProvider}
      />
      <TextField
        isSecure
        canPaste
        label="API wallet private key"
        hint="Stored encrypted"
        defaultValue="0123456789abcdef"
      />
      <View className="flex-row gap-2.5">
        <TextField
          isCompact
          label="Per order"
          suffix="USD"
          defaultValue="2,500"
          className="flex-1"
        />
        <TextField
          isCompact
          label="Stop-loss"
          suffix="% of price"
          defaultValue="70"
          error="At most 50%"
          className="flex-1"
        />
      </View>
      <SearchField
        placeholder="Search models"
        value={search}
        onChangeText={setSearch}
      />
      <Card className="py-1">
        <Slider
          label="Max leverage"
          min={1}
          max={25}
          value={leverage}
          onChange={setLeverage}
        />
      </Card>
      <ListCard>
        <SwitchRow
          title="News"
          subtitle="Recent headlines on your markets"
          value={isOn}
          onChange={setIsOn}
        />
        <RadioRow
          isSelected={isOn}
          title="Claude Sonnet"
          subtitle="Answers in about 3 s"
          onPress={() => setIsOn(true)}
        />
      </ListCard>
      <Checkbox label="I understand" value={isOn} onChange={setIsOn} />
    </Screen>
  );
};

export const Inputs = createStory(InputsExample);
export const OpenSelect = createStory(InputsExample, {
  play: pressButton(/Provider/)
});

export const Figures = createStory(() => (
  <Screen title="Figures" right={<Badge hasDot tone="gain" label="Running" />}>
    <Text variant="figure">$5,642.10</Text>
    <EquityChart
      label="Equity"
      points={risingPoints}
      markers={[{ at: risingPoints[40].at }]}
    />
    <Card className="gap-3">
      <EquityChart
        hasAxes
        label="Two bots"
        backdrop="surface"
        height={150}
        series={[
          { points: risingPoints, tone: 'primary' },
          { points: fallingPoints }
        ]}
      />
      <View className="flex-row">
        <Stat label="ROI" value="+12.84%" tone="gain" className="flex-1" />
        <Stat label="Volume" value="$184.2K" className="flex-1" />
        <Stat label="Fees" value="$82.89" className="flex-1" />
      </View>
      <ProgressBar label="Exposure" value={2499} max={5000} />
    </Card>
    <SectionHeader title="Rows" hint="3 of 10" />
    <ListCard>
      <ListRow
        left={<Avatar name="News Breakout" size={36} />}
        title="News Breakout"
        subtitle="GPT mini"
        right={
          <>
            <Sparkline values={fallingPoints.map(({ value }) => value)} />
            <SignedAmount value={-6.75} format={formatSignedPercent} />
          </>
        }
      />
      <ListRow
        left={<IconCircle icon="arrow-up-right" tone="gain" />}
        title="Opened long BTC"
        badge={<Badge tone="warning" label="Trimmed" />}
        subtitle="Reclaimed the 4h EMA."
        value="09:39"
      />
      <ListRow
        icon="eye"
        title="What the bot saw"
        value="2 markets"
        onPress={() => {}}
      />
    </ListCard>
  </Screen>
));

export const States = createStory(
  () => (
    <Screen title="States">
      <SkeletonGroup>
        <Skeleton className="h-8 w-40" />
        <SkeletonRows rowCount={2} />
      </SkeletonGroup>
      <ErrorState
        isCompact
        error={{ reason: 'The exchange did not answer.' }}
        onRetry={() => {}}
      />
      <EmptyState
        icon="activity"
        title="No bots yet"
        message="Describe a strategy in your own words."
        className="py-0"
      />
    </Screen>
  ),
  { isOffline: true }
);

const OverlaysExample = () => {
  const [isOpen, setIsOpen] = useState(false);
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
export const Recovery = createStory(() => (
  <RecoveryScreen resetErrorBoundary={() => {}} />
));

const PartsExample = () => {
  const { control } = useForm({ defaultValues: { name: 'Trend Rider' } });
  const [isOn, setIsOn] = useState(true);

  return (
    <Screen title="Parts">
      <FormTextField control={control} name="name" label="Name" />
      <Field label="Public" hint="Shown on the leaderboard">
        <Switch label="Public" value={isOn} onChange={setIsOn} />
      </Field>
      <Divider />
      <Touchable className="min-h-11 flex-row items-center gap-2">
        <Icon name="shield" tone="primary" />
        <Text>A custom control</Text>
      </Touchable>
      <Spinner />
      <NextPageStatus
        pagedList={{
          hasMore: true,
          loadMoreError: { reason: 'The next page did not load.' },
          loadMore: () => {}
        }}
      />
    </Screen>
  );
};

export const Parts = createStory(PartsExample);
export const NotFound = createStory(NotFoundScreen);
