import { useTranslation } from 'react-i18next';

import { Badge } from '../../components';
import { usePlacement } from '../hosts/usePlacement';

const STATE_TONES = {
  draft: 'primary',
  stopped: 'secondary',
  running: 'gain',
  paused: 'warning',
  haltedByLimit: 'warning',
  error: 'loss'
};

/** `isShort` omits the reason, for a screen that explains it in a banner. */
export const BotStateBadge = ({ bot, isShort = false }) => {
  const { t } = useTranslation();
  const state = usePlacement(bot).isPaused ? 'paused' : bot.state;
  return (
    <Badge
      hasDot
      label={t(`trade.states.${state}`, {
        context: isShort ? 'short' : undefined
      })}
      tone={STATE_TONES[state]}
      className="max-w-full"
    />
  );
};
