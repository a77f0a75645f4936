import { formatUsd } from '../../format';
import { i18n } from '../../i18n';

// Each function gives a step's `status` ('missing', 'ok' or 'error') and the `detail` under its title.

export const describeExchangeStep = connection => {
  if (!connection)
    return { status: 'missing', detail: i18n.t('setup.exchange.missing') };
  if (connection.status !== 'ok')
    return {
      status: 'error',
      detail: connection.lastError ?? i18n.t('setup.exchange.error')
    };
  return {
    status: 'ok',
    detail: i18n.t('setup.exchange.ok', {
      equity: formatUsd(connection.equityUsd)
    })
  };
};

export const describeAiKeyStep = keys => {
  const count = keys.filter(({ status }) => status === 'ok').length;
  if (count > 0)
    return { status: 'ok', detail: i18n.t('setup.aiKey.ok', { count }) };
  if (keys.length === 0)
    return { status: 'missing', detail: i18n.t('setup.aiKey.missing') };
  return {
    status: 'error',
    detail:
      keys.find(({ failure }) => failure)?.failure.message ??
      i18n.t('setup.aiKey.error')
  };
};

const PERMISSION_STATUSES = {
  granted: 'ok',
  unsupported: 'ok',
  undetermined: 'missing',
  denied: 'error'
};

export const describeNotificationStep = permission => ({
  status: PERMISSION_STATUSES[permission],
  detail: i18n.t(`setup.notifications.${permission}`)
});

export const STATUS_TONES = { missing: 'secondary', ok: 'gain', error: 'loss' };
