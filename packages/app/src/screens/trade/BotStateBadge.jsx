import { useTranslation } from 'react-i18next';

import { Badge } from '../../components';

const STATE_TONES = {
  draft: 'primary',
  stopped: 'secondary',
  running: 'gain',
  haltedByLimit: 'warning',
  error: 'loss'
};

/** `isShort` omits the reason, for a screen that explains it in a banner. */
export const BotStateBadge = ({ state, isShort = false }) => {
  const { t } = useTranslation();
  return (
    <Badge
      hasDot
      label={t(`trade.states.${state}`, {
        context: isShort ? 'short' : undefined
      })}
      tone={STATE_TONES[state]}
    />
  );
};
