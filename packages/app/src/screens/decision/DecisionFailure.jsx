import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Card, IconCircle, Text } from '../../components';

const KEYS = { name: 'keys', route: 'AiKeys' };
const MODEL = { name: 'model', route: 'BotEditor', tab: 'model' };
const PROMPT = { name: 'prompt', route: 'BotEditor', tab: 'prompt' };
const EXCHANGE = { name: 'exchange', route: 'ExchangeConnection' };

// The other reasons are transient, so the owner has nothing to change.
const FAILURE_ACTIONS = {
  invalid_key: KEYS,
  no_credit: KEYS,
  forbidden: KEYS,
  no_model: MODEL,
  model_not_found: MODEL,
  bad_request: MODEL,
  truncated: MODEL,
  empty: MODEL,
  timeout: MODEL,
  response_too_large: MODEL,
  refused: PROMPT,
  unparseable: PROMPT,
  order_failed: EXCHANGE
};

/** Why a decision failed. With `onOpenRoute(name, params)`, the next step is also a button. */
export const DecisionFailure = ({ decision, onOpenRoute }) => {
  const { t } = useTranslation();
  const { failureReason, failureMessage, nextStep, botId } = decision;
  const action = FAILURE_ACTIONS[failureReason];
  const canOpen = Boolean(onOpenRoute && action && (botId || !action.tab));
  if (!failureMessage) return null;

  return (
    <Card className="gap-3">
      <View role="alert" className="flex-row gap-2.5">
        <IconCircle icon="alert-triangle" tone="loss" />
        <View className="flex-1 gap-0.5">
          <Text weight="semibold">{failureMessage}</Text>
          {Boolean(nextStep) && (
            <Text variant="small" tone="secondary">
              {nextStep}
            </Text>
          )}
        </View>
      </View>
      {canOpen && (
        <Button
          size="medium"
          label={t(`decision.failureActions.${action.name}`)}
          onPress={() =>
            onOpenRoute(action.route, action.tab && { botId, tab: action.tab })
          }
        />
      )}
    </Card>
  );
};
