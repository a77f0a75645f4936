export const STATUS_TONES = {
  ok: 'gain',
  untested: 'secondary',
  invalid: 'loss',
  noCredit: 'warning',
  failed: 'warning'
};

export const getDisplayStatus = ({ status, failure }) => {
  if (status === 'invalid' || !failure) return status;
  return failure.reason === 'no_credit' ? 'noCredit' : 'failed';
};
