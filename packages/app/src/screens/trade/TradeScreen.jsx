import { BotList } from './BotList';
import { ListAndDetail } from './ListAndDetail';
import { useBots } from '../../api/bots';
import { useIsWide } from '../../components';
import { BotDetail, BotDetailSkeleton } from '../botDetail/BotDetail';

export const TradeScreen = () => {
  const isWide = useIsWide();
  const { data: bots, isPending } = useBots();
  const botId = bots?.[0]?.id;

  if (!isWide) return <BotList />;
  return (
    <ListAndDetail selectedBotId={botId}>
      {isPending ? (
        <BotDetailSkeleton />
      ) : (
        botId && <BotDetail key={botId} botId={botId} />
      )}
    </ListAndDetail>
  );
};
