import { View } from 'react-native';

import {
  Avatar,
  Badge,
  Card,
  EquityChart,
  IconCircle,
  ListCard,
  ListCardItem,
  ListRow,
  ProgressBar,
  Screen,
  SectionHeader,
  SignedAmount,
  Sparkline,
  Stat,
  StatColumns,
  Text
} from '../../src/components';
import { formatSignedPercent } from '../../src/format';
import { createStory } from '../../testing/createStory';

export default { title: 'Components/Figures' };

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

export const All = createStory(() => (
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
      <View className="flex-row flex-wrap justify-between gap-3">
        <Stat label="ROI" value="+12.84%" tone="gain" />
        <Stat label="Volume" value="$184.2K" />
        <Stat label="Fees" value="$82.89" />
      </View>
      <StatColumns
        stats={[
          { label: 'Markets', value: 'BTC, ETH' },
          { label: 'Leverage', value: '5x' }
        ]}
      />
      <ProgressBar label="Exposure" value={2499} max={5000} />
    </Card>
    <SectionHeader title="Rows" hint="3 of 10" />
    <ListCard>
      <ListRow
        left={<Avatar name="News Breakout" size={36} />}
        title="News Breakout"
        subtitle="GPT mini"
        detail={
          <View className="items-end">
            <Sparkline values={fallingPoints.map(({ value }) => value)} />
            <SignedAmount value={-6.75} format={formatSignedPercent} />
          </View>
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
    <View>
      <ListCardItem isFirst>
        <ListRow title="The first row of a virtualized list" />
      </ListCardItem>
      <ListCardItem isLast>
        <ListRow title="Its last row" />
      </ListCardItem>
    </View>
  </Screen>
));
