import { zodResolver } from '@hookform/resolvers/zod';
import { useRef } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { ApiWalletGuide } from './ApiWalletGuide';
import { CheckList } from './CheckList';
import { connectionSchema } from './connectionSchema';
import { useSaveExchangeConnection } from '../../api/exchangeConnection';
import { applyServerErrors } from '../../api/formErrors';
import {
  Banner,
  Button,
  FormTextField,
  Screen,
  useConfirm
} from '../../components';
import { isAddress, normalizeHex } from '../../format/pastedSecrets';
import { useDiscardGuard } from '../../navigation/useDiscardGuard';
import { useSetupStepLabel } from '../../navigation/useSetupStepLabel';
import { showToast } from '../../store/toast';

/** With `current`, the form replaces that connection. `notice` goes above the form. */
export const ConnectionForm = ({ current, notice, closesOnSave = false }) => {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const stepLabel = useSetupStepLabel();
  const isMotionReduced = useReducedMotion();
  const scrollRef = useRef(null);
  const save = useSaveExchangeConnection();
  const form = useForm({
    resolver: zodResolver(connectionSchema),
    // Both values are pasted, and a recovery phrase must be called out at once.
    mode: 'onChange',
    defaultValues: {
      accountAddress: current?.accountAddress ?? '',
      apiWalletPrivateKey: ''
    }
  });
  const { errors, isDirty } = form.formState;
  const [address, privateKey] = useWatch({
    control: form.control,
    name: ['accountAddress', 'apiWalletPrivateKey']
  });
  const failedChecks =
    save.data?.isSaved === false ? save.data.checks : undefined;
  const leaveScreen = useDiscardGuard(isDirty, 'ExchangeConnection');

  const confirmAccount = accountAddress =>
    !current ||
    current.accountAddress === accountAddress ||
    confirm({
      title: t('exchange.switchAccount.title'),
      message: t('exchange.switchAccount.message'),
      confirmLabel: t('exchange.switchAccount.confirm')
    });

  const submitForm = form.handleSubmit(async credentials => {
    Keyboard.dismiss();
    if (save.isPending || !(await confirmAccount(credentials.accountAddress)))
      return;
    try {
      const { isSaved, status } = await save.mutateAsync(credentials);
      if (status === 'ok') showToast(t('exchange.connectedToast'));
      if (isSaved && closesOnSave) leaveScreen();
    } catch (error) {
      applyServerErrors(form, error);
    }
  });

  const outcome =
    errors.root?.message ??
    (failedChecks && t(current ? 'exchange.notReplaced' : 'exchange.notSaved'));
  const idleLabel = t(
    failedChecks ? 'exchange.verifyAgain' : 'exchange.verify'
  );

  return (
    <Screen
      title={t(current ? 'exchange.replaceTitle' : 'exchange.connectTitle')}
      subtitle={stepLabel ?? t('exchange.exchangeName')}
      scrollRef={scrollRef}
      footer={
        <Button
          label={save.isPending ? t('exchange.verifying') : idleLabel}
          isLoading={save.isPending}
          className="flex-1"
          onPress={submitForm}
        />
      }
    >
      {notice}
      <Banner
        tone="loss"
        title={t('exchange.warningTitle')}
        message={t('exchange.warning')}
      />
      {current && <Banner message={t('exchange.replaceNote')} />}
      <FormTextField
        control={form.control}
        name="accountAddress"
        label={t('exchange.address')}
        hint={
          isAddress(address)
            ? t('exchange.addressEnding', {
                ending: normalizeHex(address).slice(-4)
              })
            : t('exchange.addressHint')
        }
        placeholder="0x…"
        canPaste
        autoCapitalize="none"
        autoCorrect={false}
        autoComplete="off"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('apiWalletPrivateKey')}
      />
      <FormTextField
        control={form.control}
        name="apiWalletPrivateKey"
        label={t('exchange.privateKey')}
        hint={t('exchange.privateKeyHint')}
        placeholder="0x…"
        isSecure
        canPaste={!privateKey}
        returnKeyType="done"
        onSubmitEditing={submitForm}
      />
      <ApiWalletGuide />
      <CheckList checks={failedChecks} />
      {Boolean(outcome) && (
        // On a small phone the outcome appears below the visible area.
        <View
          onLayout={() =>
            scrollRef.current?.scrollToEnd({ animated: !isMotionReduced })
          }
        >
          <Banner
            tone={errors.root ? 'warning' : 'secondary'}
            message={outcome}
          />
        </View>
      )}
    </Screen>
  );
};
