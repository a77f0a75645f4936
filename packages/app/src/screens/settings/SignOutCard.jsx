import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useSignOut } from '../../api/account';
import { ListCard, ListRow, Spinner, useConfirm } from '../../components';
import { useOpenRoute } from '../../navigation/actions';
import { showErrorToast } from '../../store/toast';

const SignOutRow = ({ scope, icon }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const signOut = useSignOut({
    onSuccess: () => navigation.reset({ routes: [{ name: 'Welcome' }] }),
    onError: showErrorToast
  });
  const { label, title, message } = t(`settings.signOut.${scope}`, {
    returnObjects: true
  });

  const confirmSignOut = async () => {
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
  return (
    <ListCard className="mt-1">
      <SignOutRow scope="here" icon="log-out" />
      <SignOutRow scope="everywhere" icon="globe" />
      <ListRow
        icon="trash-2"
        tone="loss"
        title={t('deletion.account.title')}
        onPress={() => openRoute('DeleteAccount')}
      />
    </ListCard>
  );
};
