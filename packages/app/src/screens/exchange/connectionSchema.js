import { z } from 'zod';

import {
  isAddress,
  isPrivateKey,
  isRecoveryPhrase,
  normalizeHex
} from '../../format/pastedSecrets';
import { i18n } from '../../i18n';

const findAddressError = text => {
  if (isAddress(text)) return null;
  if (isRecoveryPhrase(text)) return 'recoveryPhrase';
  if (isPrivateKey(text)) return 'addressIsKey';
  return text.trim() ? 'addressInvalid' : 'addressMissing';
};

const findKeyError = text => {
  if (isPrivateKey(text)) return null;
  if (isRecoveryPhrase(text)) return 'recoveryPhrase';
  if (isAddress(text)) return 'keyIsAddress';
  return text.trim() ? 'keyInvalid' : 'keyMissing';
};

const createHexField = findError =>
  z
    .string()
    .refine(text => findError(text) === null, {
      error: ({ input }) => i18n.t(`exchange.errors.${findError(input)}`)
    })
    .transform(normalizeHex);

export const connectionSchema = z.object({
  accountAddress: createHexField(findAddressError),
  apiWalletPrivateKey: createHexField(findKeyError)
});
