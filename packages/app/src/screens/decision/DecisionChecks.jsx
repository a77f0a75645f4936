import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatCheckValues, isKeyCheck } from './describeCheck';
import { describeProposedAction } from './describeDecision';
import { Icon, ListCard, ListRow, SectionHeader, Text } from '../../components';

const RESULT_ICONS = {
  passed: { name: 'check-circle', tone: 'gain' },
  trimmed: { name: 'scissors', tone: 'warning' },
  rejected: { name: 'slash', tone: 'loss' }
};
const RESULT_ORDER = ['rejected', 'trimmed', 'passed'];

const compareResults = (left, right) =>
  RESULT_ORDER.indexOf(left.result) - RESULT_ORDER.indexOf(right.result);

const CheckRow = ({ check }) => {
  const { t } = useTranslation();
  const { requested, applied } = formatCheckValues(check);
  const name = t(`decision.checks.names.${check.name}`);
  const isTrimmed = check.result === 'trimmed';
  const outcome = isTrimmed
    ? [t('decision.checks.trimmedLabel', { requested, applied })]
    : [t(`decision.checks.results.${check.result}`), requested, applied];

  return (
    <View
      accessible
      role="group"
      aria-label={[name, ...outcome, check.note].filter(Boolean).join(', ')}
      className="flex-row gap-2.5 px-3.5 py-2.5"
    >
      <View className="pt-px">
        <Icon size={16} {...RESULT_ICONS[check.result]} />
      </View>
      <View className="flex-1 gap-0.5">
        <View className="flex-row flex-wrap items-center gap-x-2">
          <Text variant="small" className="max-w-full grow">
            {name}
          </Text>
          <View className="max-w-full flex-row flex-wrap gap-x-2">
            {Boolean(requested) && (
              <Text variant="small" tone="secondary" className="line-through">
                {requested}
              </Text>
            )}
            {Boolean(applied) && (
              <Text
                variant="small"
                weight={isTrimmed ? 'semibold' : 'normal'}
                tone={isTrimmed ? 'foreground' : 'secondary'}
                className="max-w-full"
              >
                {applied}
              </Text>
            )}
          </View>
        </View>
        {Boolean(check.note) && (
          <Text variant="caption" tone="secondary">
            {check.note}
          </Text>
        )}
      </View>
    </View>
  );
};

const ActionChecks = ({ heading, checks }) => {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const keyChecks = checks.filter(isKeyCheck).sort(compareResults);
  const otherChecks = checks.filter(check => !isKeyCheck(check));
  const isCollapsible = keyChecks.length > 0 && otherChecks.length > 0;
  const visibleChecks =
    isCollapsible && !isExpanded ? keyChecks : [...keyChecks, ...otherChecks];

  return (
    <ListCard>
      {heading && (
        <ListRow
          title={heading}
          titleWeight="semibold"
          className="min-h-10 py-2"
        />
      )}
      {visibleChecks.map((check, index) => (
        <CheckRow key={index} check={check} />
      ))}
      {isCollapsible && (
        <ListRow
          aria-expanded={isExpanded}
          hasChevron={false}
          className="min-h-11 py-2"
          title={
            <Text variant="small" weight="medium" tone="primary">
              {isExpanded
                ? t('decision.checks.showFewer')
                : t('decision.checks.showMore', { count: otherChecks.length })}
            </Text>
          }
          right={
            <Icon
              name={isExpanded ? 'chevron-up' : 'chevron-down'}
              size={16}
              tone="primary"
            />
          }
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </ListCard>
  );
};

/** A heading and one card of limit checks per action. Renders nothing for a hold. */
export const DecisionChecks = ({
  decision: { action: actions, checks },
  title
}) => {
  const { t } = useTranslation();
  if (checks.length === 0) return null;

  return (
    <>
      <SectionHeader title={title ?? t('decision.checks.title')} />
      {actions.map((action, index) => (
        <ActionChecks
          key={index}
          heading={actions.length > 1 ? describeProposedAction(action) : null}
          checks={checks.filter(({ actionIndex }) => actionIndex === index)}
        />
      ))}
    </>
  );
};
