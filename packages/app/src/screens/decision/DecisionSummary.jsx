import {
  describeModelCall,
  describeProposedAction,
  getDecisionDescription
} from './describeDecision';
import { Card, Text } from '../../components';
import { joinDetails } from '../../format';

/** The model's own words: its summary, and its reason for each action. */
export const DecisionSummary = ({ decision }) => {
  const summary =
    decision.kind === 'pending'
      ? getDecisionDescription(decision)
      : decision.summary;
  const caption = joinDetails([
    decision.modelName,
    describeModelCall(decision)
  ]);
  const explainedActions = decision.action.filter(
    ({ reason }) => reason && reason !== summary
  );
  if (!summary) return null;

  return (
    <Card className="gap-1.5">
      {Boolean(caption) && (
        <Text variant="caption" tone="secondary">
          {caption}
        </Text>
      )}
      <Text selectable>{summary}</Text>
      {explainedActions.map((action, index) => (
        <Text key={index} variant="small" tone="secondary">
          <Text variant="small" weight="semibold" tone="secondary">
            {describeProposedAction(action)}:{' '}
          </Text>
          {action.reason}
        </Text>
      ))}
    </Card>
  );
};
