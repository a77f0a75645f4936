import { useTranslation } from 'react-i18next';

import { DecisionChecks } from './DecisionChecks';
import { DecisionFailure } from './DecisionFailure';
import { DecisionOrders } from './DecisionOrders';
import { DecisionSummary } from './DecisionSummary';
import { ModelCallCard } from './ModelCallCard';
import { RawAnswerRow } from './RawAnswerRow';
import { SnapshotRow } from './snapshot/SnapshotRow';
import { Banner, Card, ListCard, SectionHeader, Text } from '../../components';

const DecisionNotes = ({
  decision: { notes, checks, summary, failureMessage }
}) => {
  const { t } = useTranslation();
  const shownTexts = [
    summary,
    failureMessage,
    ...checks.map(({ note }) => note)
  ];
  const otherNotes = notes.filter(note => !shownTexts.includes(note));
  if (otherNotes.length === 0) return null;

  return (
    <>
      <SectionHeader title={t('decision.notes')} />
      <Card className="gap-2">
        {otherNotes.map((note, index) => (
          <Text key={index} variant="small">
            {note}
          </Text>
        ))}
      </Card>
    </>
  );
};

/** A whole decision, as the children of a Screen or a Sheet. `extraRows` are ListRows for the card of links. */
export const DecisionReport = ({
  decision,
  checksTitle,
  extraRows = [],
  onOpenRoute
}) => {
  const { t } = useTranslation();
  const { contextSnapshot, modelInput, modelOutput } = decision;

  return (
    <>
      {decision.dryRun && (
        <Banner icon="shield" message={t('decision.dryRunNotice')} />
      )}
      <DecisionFailure decision={decision} onOpenRoute={onOpenRoute} />
      <DecisionSummary decision={decision} />
      <DecisionChecks decision={decision} title={checksTitle} />
      <DecisionOrders decision={decision} />
      <DecisionNotes decision={decision} />
      {Boolean(contextSnapshot || modelOutput || extraRows.length > 0) && (
        <ListCard>
          {contextSnapshot && (
            <SnapshotRow snapshot={contextSnapshot} modelInput={modelInput} />
          )}
          {Boolean(modelOutput) && <RawAnswerRow decision={decision} />}
          {extraRows}
        </ListCard>
      )}
      <ModelCallCard decision={decision} />
    </>
  );
};
