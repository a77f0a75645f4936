export const buildTradeRows = trades =>
  trades.map(trade => ({ type: 'trade', key: trade.id, trade }));

/**
 * Flattens the timeline into the rows of one list.
 *
 * @param {object} options
 * @param {boolean} options.isCollapsed Whether the server listed only the newest hold of each run.
 * @param {object} [options.expandedRun] The decision whose run is followed by `holds`.
 */
export const buildDecisionRows = ({
  decisions,
  isCollapsed,
  expandedRun,
  holds,
  hasMoreHolds
}) =>
  decisions.flatMap(decision => {
    if (!isCollapsed || decision.holdCount < 2)
      return { type: 'decision', key: decision.id, decision };

    const isExpanded = decision === expandedRun;
    const runRow = {
      type: 'run',
      key: `run-${decision.id}`,
      decision,
      isExpanded
    };
    if (!isExpanded) return runRow;
    return [
      runRow,
      ...holds.map(hold => ({
        type: 'hold',
        key: `hold-${hold.id}`,
        decision: hold
      })),
      ...(hasMoreHolds ? [{ type: 'moreHolds', key: 'moreHolds' }] : [])
    ];
  });
