import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useMe, useSignOut } from '../../api/account';
import { ListCard, ListRow, Spinner, useConfirm } from '../../components';
import { useOpenRoute } from '../../navigation/actions';
import { showErrorToast } from '../../store/toast';
import { listUnsentDrafts } from '../editor/draft/unsentDrafts';
import { useConfirmSignOut } from '../hosts/useConfirmSignOut';

/** Returns a function that resolves to false if the owner keeps edits that a sign-out would delete. */
const useConfirmDraftLoss = () => {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { data: user } = useMe();

  return async () => {
    const count = (await listUnsentDrafts(user?.id)).length;
    if (count === 0) return true;
    return confirm({
      title: t('settings.signOut.unsentDrafts.title'),
      message: t('settings.signOut.unsentDrafts.message', { count }),
      confirmLabel: t('settings.signOut.unsentDrafts.confirmLabel')
    });
  };
};

const SignOutRow = ({ scope, icon, confirm }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirmDraftLoss = useConfirmDraftLoss();
  const signOut = useSignOut({
    onSuccess: () => navigation.reset({ routes: [{ name: 'Welcome' }] }),
    onError: showErrorToast
  });
  const { label, title, message } = t(`settings.signOut.${scope}`, {
    returnObjects: true
  });

  const confirmSignOut = async () => {
    if (!(await confirmDraftLoss())) return;
    if (await confirm({ title, message, confirmLabel: label }))
      signOut.mutate({ isEverywhere: scope === 'everywhere' });
  };

  return (
    <ListRow
      icon={icon}
      tone="loss"
      title={label}
      hasChevron={false}
      right={signOut.isPending && <Spinner tone="loss" />}
      onPress={confirmSignOut}
    />
  );
};

export const SignOutCard = () => {
  const { t } = useTranslation();
  const openRoute = useOpenRoute();
  const confirmHere = useConfirmSignOut();
  const confirmEverywhere = useConfirm();
  return (
    <ListCard className="mt-1">
      <SignOutRow scope="here" icon="log-out" confirm={confirmHere} />
      <SignOutRow scope="everywhere" icon="globe" confirm={confirmEverywhere} />
      <ListRow
        icon="trash-2"
        tone="loss"
        title={t('deletion.account.title')}
        onPress={() => openRoute('DeleteAccount')}
      />
    </ListCard>
  );
};
