import { BotList } from './BotList';
import { ListAndDetail } from './ListAndDetail';
import { useBots } from '../../api/bots';
import { useIsWide } from '../../components';

export const TradeScreen = () => {
  const isWide = useIsWide();
  const { data: bots = [], isPending } = useBots();

  return isWide && (isPending || bots.length > 0) ? (
    <ListAndDetail botId={bots[0]?.id} />
  ) : (
    <BotList />
  );
};
