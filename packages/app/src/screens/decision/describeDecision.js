import {
  formatNumber,
  formatPrice,
  formatShortUsd,
  formatSignedUsd,
  formatSize,
  formatUsd,
  joinDetails
} from '../../format';
import { i18n } from '../../i18n';

const EVENT_ICONS = {
  entryFilled: { icon: 'log-in', tone: 'primary' },
  stopHit: { icon: 'shield', tone: 'warning' },
  takeProfit: { icon: 'check', tone: 'gain' },
  liquidation: { icon: 'alert-octagon', tone: 'loss' },
  manualClose: { icon: 'user', tone: 'secondary' },
  ownerClose: { icon: 'user', tone: 'secondary' },
  protectiveClose: { icon: 'shield-off', tone: 'warning' },
  halt: { icon: 'pause', tone: 'warning' },
  skippedTick: { icon: 'skip-forward', tone: 'secondary' },
  hostTakeover: { icon: 'repeat', tone: 'primary' },
  hostHandback: { icon: 'corner-up-left', tone: 'primary' },
  hostMoved: { icon: 'shuffle', tone: 'primary' },
  hostOffline: { icon: 'wifi-off', tone: 'warning' }
};
const KIND_ICONS = {
  pending: { icon: 'loader', tone: 'primary' },
  hold: { icon: 'minus', tone: 'secondary' },
  rejected: { icon: 'slash', tone: 'loss' },
  error: { icon: 'alert-triangle', tone: 'loss' },
  notice: { icon: 'skip-forward', tone: 'secondary' }
};
const ACTION_ICONS = {
  open_long: { icon: 'arrow-up-right', tone: 'gain' },
  open_short: { icon: 'arrow-down-right', tone: 'loss' },
  close: { icon: 'check', tone: 'primary' },
  move_stop: { icon: 'shield', tone: 'primary' },
  cancel_entry: { icon: 'x', tone: 'secondary' }
};
const BADGE_TONES = {
  accepted: 'gain',
  trimmed: 'warning',
  rejected: 'loss',
  failed: 'loss',
  unconfirmed: 'warning',
  notPlaced: 'warning'
};

/** The first action that reached the exchange, or else the first that passed the limits. */
const findMainAction = ({ action: actions }) =>
  actions.find(({ outcome }) => outcome === 'done') ??
  actions.find(({ plan }) => plan) ??
  actions[0];

/** "Long BTC": what the model asked for, whatever became of it. */
export const describeProposedAction = ({ action, symbol }) =>
  i18n.t(`decision.actions.proposed.${action}`, { symbol });

/** "Would buy 0.0205 BTC at 3x, stop $95,464". A rejected action has no plan and reads as proposed. */
export const describePlannedAction = action => {
  const { plan, symbol } = action;
  if (!plan) return describeProposedAction(action);
  return i18n.t(`decision.actions.planned.${action.action}`, {
    symbol,
    size: formatSize(plan.size, symbol),
    leverage: plan.leverage,
    stop: formatPrice(plan.stopPrice)
  });
};

/** The past tense is only for what the exchange confirmed. */
const describeAction = action => {
  const { outcome, plan, symbol } = action;
  if (outcome !== 'done') return describeProposedAction(action);
  if (plan.orderType === 'limit')
    return i18n.t(`decision.actions.ordered.${action.action}`, { symbol });
  const name = plan.isFullClose === false ? 'reduce' : action.action;
  return i18n.t(`decision.actions.done.${name}`, { symbol });
};

/** "Opened long BTC". With `isCollapsed`, a hold stands for its whole run: "Held · 11 times". */
export const getDecisionTitle = (decision, { isCollapsed = false } = {}) => {
  const { event, kind, symbol, action: actions } = decision;
  if (event) return i18n.t(`decision.events.${event}`, { symbol });
  if (kind === 'pending') return i18n.t('decision.titles.pending');
  if (kind === 'notice') return i18n.t('decision.titles.skipped');
  if (kind === 'hold' && decision.dryRun)
    return i18n.t('decision.titles.wouldHold');
  if (kind === 'hold') {
    const count = isCollapsed ? decision.holdCount : 1;
    return i18n.t('decision.titles.hold', {
      count,
      formattedCount: formatNumber(count)
    });
  }
  if (actions.length === 0) return i18n.t('decision.titles.error');

  const title = describeAction(findMainAction(decision));
  return actions.length > 1
    ? i18n.t('decision.titles.more', { title, count: actions.length - 1 })
    : title;
};

/** "+$61.30": the price gain that the decision's closing fills realized, or null if it closed nothing. */
export const describeRealizedPnl = ({ event, orders }) => {
  // A decision also lists the stop that it placed; that stop's fill belongs to a later event.
  const isClosingOrder = ({ role }) =>
    event ? role !== 'entry' : role === 'exit';
  const fills = orders.filter(isClosingOrder).flatMap(order => order.fills);
  if (fills.length === 0) return null;
  return formatSignedUsd(
    fills.reduce((sum, fill) => sum + fill.realizedPnlUsd, 0)
  );
};

/** One line under the title: the progress, the failure, the breached limit or the model's summary. */
export const getDecisionDescription = decision => {
  if (decision.kind === 'pending')
    return i18n.t(`decision.stages.${decision.stage ?? 'queued'}`);
  if (decision.kind === 'error') return decision.failureMessage;
  const rejectedCheck =
    decision.kind === 'rejected' &&
    decision.checks.find(({ result }) => result === 'rejected');
  return rejectedCheck ? rejectedCheck.note : decision.summary;
};

/** The props of an IconCircle. */
export const getDecisionIcon = decision =>
  EVENT_ICONS[decision.event] ??
  KIND_ICONS[decision.kind] ??
  ACTION_ICONS[findMainAction(decision).action];

const getBadgeName = ({ kind, validation, action: actions }) => {
  const hasOutcome = (...outcomes) =>
    actions.some(({ outcome }) => outcomes.includes(outcome));
  if (kind === 'pending' || kind === 'notice') return null;
  if (hasOutcome('unknown')) return 'unconfirmed';
  if (kind === 'error') return 'failed';
  if (hasOutcome('skipped', 'rejected') && !hasOutcome('done'))
    return 'notPlaced';
  return validation;
};

/** The props of a Badge, or null. A list omits "Accepted", which is the normal case. */
export const getDecisionBadge = (decision, { showsAccepted = true } = {}) => {
  const name = getBadgeName(decision);
  if (!name || (name === 'accepted' && !showsAccepted)) return null;
  return { label: i18n.t(`decision.badges.${name}`), tone: BADGE_TONES[name] };
};

/** "3.2 s" */
export const formatLatency = latencyMs =>
  i18n.t('decision.call.latency', {
    seconds: formatNumber(latencyMs / 1000, {
      maxDecimals: latencyMs < 1000 ? 2 : 1
    })
  });

/** "$0.009": most calls cost less than a cent. */
export const formatModelCost = costUsd => {
  if (costUsd === 0 || costUsd >= 0.1) return formatShortUsd(costUsd);
  return formatUsd(costUsd, { decimals: costUsd >= 0.001 ? 3 : 5 });
};

/** "3.2 s · about $0.009" */
export const describeModelCall = ({ latencyMs, costUsd }) =>
  joinDetails([
    latencyMs != null && formatLatency(latencyMs),
    costUsd != null &&
      i18n.t('decision.call.cost', { cost: formatModelCost(costUsd) })
  ]);
