const SAMPLE_EVENT = {
  event: 'orderFilled',
  title: 'Order filled',
  body: 'Momentum Scout: Bought 0.01 BTC at $97,000.',
  botId: null,
  decisionId: null
};

/**
 * A PushChannel that logs each event and has `trigger(fields)` to raise one.
 * With `serverChannel`, it also passes on the server's events.
 *
 * @param {object} [options]
 * @param {import('../src/platform/push/pushChannel').PushChannel} [options.serverChannel]
 */
export const createFakePushChannel = ({
  serverChannel,
  log = console.info
} = {}) => {
  const handlers = new Set();
  let triggerCount = 0;

  const deliverEvent = event => {
    log(`[push] ${event.title}: ${event.body}`);
    return Promise.all([...handlers].map(handler => handler(event)));
  };
  serverChannel?.onReceive(deliverEvent);

  return {
    register: async () => serverChannel?.register() ?? 'fake-push-token',
    fetchEvents: async () => serverChannel?.fetchEvents(),
    onReceive: handler => {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },
    trigger: fields =>
      deliverEvent({ ...SAMPLE_EVENT, id: `fake-${++triggerCount}`, ...fields })
  };
};
