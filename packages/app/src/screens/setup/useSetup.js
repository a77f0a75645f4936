import {
  describeAiKeyStep,
  describeExchangeStep,
  describeNotificationStep
} from './setupSteps';
import { useExchangeConnection } from '../../api/exchangeConnection';
import { useProviderKeys } from '../../api/providerKeys';
import { useOpenRoute } from '../../navigation/actions';
import { useNotificationPermission } from '../../platform/useNotificationPermission';

/** The checklist as one query result for QueryState, with `{steps, doneCount, nextStep}` as its data. */
export const useSetup = () => {
  const openRoute = useOpenRoute();
  const connection = useExchangeConnection();
  const keys = useProviderKeys();
  const { permission, requestPermission } = useNotificationPermission();

  const buildChecklist = () => {
    const steps = [
      {
        id: 'exchange',
        icon: 'link',
        open: () => openRoute('ExchangeConnection', { step: 1 }),
        ...describeExchangeStep(connection.data)
      },
      {
        id: 'aiKey',
        icon: 'key',
        open: () =>
          openRoute(keys.data.length > 0 ? 'AiKeys' : 'AddAiKey', { step: 2 }),
        ...describeAiKeyStep(keys.data)
      },
      {
        id: 'notifications',
        icon: 'bell',
        open: ['undetermined', 'denied'].includes(permission)
          ? requestPermission
          : () => openRoute('NotificationSettings'),
        ...describeNotificationStep(permission)
      }
    ];
    const openSteps = steps.filter(({ status }) => status !== 'ok');
    return {
      steps,
      doneCount: steps.length - openSteps.length,
      nextStep: openSteps[0]
    };
  };

  return {
    data: [connection.data, keys.data, permission].includes(undefined)
      ? undefined
      : buildChecklist(),
    dataUpdatedAt: Math.min(connection.dataUpdatedAt, keys.dataUpdatedAt),
    error: connection.error ?? keys.error,
    isError: connection.isError || keys.isError,
    isFetching: connection.isFetching || keys.isFetching,
    refetch: () => Promise.all([connection.refetch(), keys.refetch()])
  };
};
