import { z } from 'zod';

import { PROVIDERS } from './providers';
import {
  cleanPastedText,
  isPrivateKey,
  isRecoveryPhrase
} from '../../format/pastedSecrets';
import { i18n } from '../../i18n';

const MAX_LABEL_LENGTH = 40;
const PRINTABLE_ASCII = /^[!-~]+$/;

const createError = (name, values) => ({
  error: () => i18n.t(`aiKeys.errors.${name}`, values)
});

// A real key can have twelve parts between its hyphens, but it has no spaces or commas.
const isWalletSecret = key =>
  isPrivateKey(key) || (/[\s,]/.test(key) && isRecoveryPhrase(key));

export const providerKeySchema = z.object({
  provider: z.enum(Object.keys(PROVIDERS)),
  key: z
    .string()
    .overwrite(text => cleanPastedText(text).replace(/^Bearer /, ''))
    .min(1, createError('keyMissing'))
    .refine(key => !isWalletSecret(key), createError('walletSecret'))
    .regex(PRINTABLE_ASCII, createError('keyInvalid')),
  label: z
    .string()
    .trim()
    .refine(
      label => [...label].length <= MAX_LABEL_LENGTH,
      createError('labelTooLong', { count: MAX_LABEL_LENGTH })
    )
});
