import { useNavigation, useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { OpenTrades } from './OpenTrades';
import { useDeleteAccount } from './useDeleteAccount';
import {
  Banner,
  Button,
  EmptyState,
  IconCircle,
  ListCard,
  ListRow,
  Screen,
  SectionHeader
} from '../../../components';
import { SignInGuard } from '../../../navigation/SignInGuard';
import { useIsSignedIn } from '../../../store/session';

const EFFECT_ICONS = { bots: 'stop-circle', keys: 'key', sessions: 'log-out' };

const DeletionForm = ({ isDeleting, onDelete }) => {
  const { t } = useTranslation();
  const isSignedIn = useIsSignedIn();
  return (
    <Screen
      title={t('deletion.account.title')}
      footer={
        <Button
          variant="danger"
          icon="trash-2"
          label={t('deletion.account.title')}
          className="flex-1"
          isLoading={isDeleting}
          onPress={onDelete}
        />
      }
    >
      <Banner
        tone="loss"
        title={t('deletion.account.warningTitle')}
        message={t('deletion.account.warning')}
      />
      <ListCard>
        {Object.entries(EFFECT_ICONS).map(([name, icon]) => (
          <ListRow
            key={name}
            left={<IconCircle icon={icon} tone="secondary" size={36} />}
            {...t(`deletion.account.effects.${name}`, { returnObjects: true })}
          />
        ))}
      </ListCard>
      <SectionHeader title={t('deletion.account.openTitle')} />
      {isSignedIn && <OpenTrades />}
    </Screen>
  );
};

const DeletionResult = ({ remainingNotes }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen
      hasBack={false}
      footer={
        <Button
          label={t('deletion.account.done')}
          className="flex-1"
          onPress={() => navigation.reset({ routes: [{ name: 'Welcome' }] })}
        />
      }
    >
      <EmptyState
        icon="check"
        tone="gain"
        title={t('deletion.account.doneTitle')}
        message={t('deletion.account.doneMessage')}
        className="pb-4"
      />
      {remainingNotes.length > 0 && (
        <SectionHeader title={t('deletion.account.remainingTitle')} />
      )}
      {remainingNotes.map((note, index) => (
        <Banner key={index} tone="warning" message={note} />
      ))}
    </Screen>
  );
};

/** The route is public and the screen guards itself, because it outlasts the session that it ends. */
export const DeleteAccountScreen = () => {
  const route = useRoute();
  const { requestDeletion, isDeleting, remainingNotes } = useDeleteAccount();
  if (remainingNotes) return <DeletionResult remainingNotes={remainingNotes} />;

  const form = (
    <DeletionForm isDeleting={isDeleting} onDelete={requestDeletion} />
  );
  return isDeleting ? form : <SignInGuard route={route}>{form}</SignInGuard>;
};
