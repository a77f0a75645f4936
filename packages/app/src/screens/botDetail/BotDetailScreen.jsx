import { BotDetail } from './BotDetail';
import { useIsWide } from '../../components';
import { ListAndDetail } from '../trade/ListAndDetail';

export const BotDetailScreen = ({ route }) => {
  const { botId } = route.params;
  return useIsWide() ? (
    <ListAndDetail botId={botId} />
  ) : (
    <BotDetail key={botId} botId={botId} />
  );
};
