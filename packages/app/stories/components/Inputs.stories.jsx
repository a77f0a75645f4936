import { useState } from 'react';
import { useForm } from 'react-hook-form';

import {
  Button,
  Card,
  Checkbox,
  Divider,
  Field,
  FixedArea,
  FormTextField,
  Icon,
  ListCard,
  NextPageStatus,
  RadioRow,
  Screen,
  SearchField,
  SegmentedControl,
  Select,
  Slider,
  Spinner,
  Switch,
  SwitchRow,
  Tabs,
  Text,
  TextField,
  TextInput,
  Touchable
} from '../../src/components';
import { createStory, pressButton } from '../../testing/createStory';

export default { title: 'Components/Inputs' };

const toOptions = labels => labels.map(label => ({ value: label, label }));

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

      <TextField
        isCompact
        label="Per order"
        suffix="USD"
        defaultValue="2,500"
      />
      <TextField
        isCompact
        label="Stop-loss"
        suffix="% of price"
        defaultValue="70"
        error="At most 50%"
      />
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

export const All = createStory(InputsExample);
export const OpenSelect = createStory(InputsExample, {
  play: pressButton(/Provider/)
});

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
      <TextInput
        aria-label="Note"
        placeholder="An input without a frame"
        style={{ minHeight: 44 }}
      />
      <FixedArea>
        <Text>Large text grows less in a fixed area.</Text>
      </FixedArea>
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
