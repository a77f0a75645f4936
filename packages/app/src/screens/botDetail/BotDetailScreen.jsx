import { BotDetail } from './BotDetail';
import { useIsWide } from '../../components';
import { ListAndDetail } from '../trade/ListAndDetail';

export const BotDetailScreen = ({ route }) => {
  const { botId } = route.params;
  const detail = <BotDetail key={botId} botId={botId} />;
  return useIsWide() ? (
    <ListAndDetail selectedBotId={botId}>{detail}</ListAndDetail>
  ) : (
    detail
  );
};
