import { i18n } from '../i18n';

const GATEWAY_STATUSES = [502, 503, 504];
const TIMEOUT_CODES = ['ECONNABORTED', 'ETIMEDOUT'];

const describeFailure = ({ response, code }) => {
  if (response?.data?.reason) return response.data;
  if (TIMEOUT_CODES.includes(code))
    return { code: 'timeout', reason: i18n.t('common.errors.timeout') };
  // A gateway status without the API's error body comes from a proxy that cannot reach the API.
  if (!response || GATEWAY_STATUSES.includes(response.status)) {
    return { code: 'network_error', reason: i18n.t('common.errors.network') };
  }
  return {
    code: 'unexpected_response',
    reason: i18n.t('common.errors.unexpected')
  };
};

/** Every failed request rejects with this. `reason` is always text for the user. */
export class ApiError extends Error {
  constructor(axiosError) {
    const { code, reason, fields } = describeFailure(axiosError);
    super(reason);
    this.name = 'ApiError';
    this.code = code;
    this.reason = reason;
    this.fields = fields ?? {};
    this.status = axiosError.response?.status ?? null;
    this.body = axiosError.response?.data ?? null;
    this.isNetworkError = code === 'network_error' || code === 'timeout';
  }
}

/** Stands for a response that arrived after its session had ended. */
export const createSessionEndedError = () =>
  new ApiError({
    response: {
      data: { code: 'session_ended', reason: i18n.t('settings.sessionEnded') }
    }
  });
