import { useTranslation } from 'react-i18next';

import { Banner } from '../../components';
import { formatUsd } from '../../format';
import { getFieldTab } from '../editor/form/fields';

/** Returns `{message, fieldName}` for a run that did not start, or null. */
const findProblem = ({ invalidField, startError }) => {
  if (invalidField)
    return { message: invalidField.message, fieldName: invalidField.name };
  if (!startError) return null;
  const [fieldPath = ''] = Object.keys(startError.fields);
  return {
    message: startError.reason,
    fieldName: fieldPath.replace(/^settings\./, '').split('.')[0]
  };
};

export const DryRunNotices = ({ dryRun, onOpenEditor }) => {
  const { t } = useTranslation();
  const problem = findProblem(dryRun);
  const tab = problem && getFieldTab(problem.fieldName);
  const exampleBalanceUsd = dryRun.snapshotDecision?.exampleBalanceUsd;

  return (
    <>
      <Banner icon="shield" message={t('dryRun.nothingSent')} />
      {problem && (
        <Banner
          tone="loss"
          title={t('dryRun.notStarted')}
          message={problem.message}
          actionLabel={
            tab && t('dryRun.openTab', { tab: t(`editor.tabs.${tab}`) })
          }
          onAction={() => onOpenEditor(tab)}
        />
      )}
      {Boolean(exampleBalanceUsd) && (
        <Banner
          tone="secondary"
          message={t('dryRun.exampleBalance', {
            balance: formatUsd(exampleBalanceUsd, { decimals: 0 })
          })}
        />
      )}
      {dryRun.isOutdated && !dryRun.isRunning && (
        <Banner tone="warning" icon="edit-3" message={t('dryRun.outdated')} />
      )}
    </>
  );
};
