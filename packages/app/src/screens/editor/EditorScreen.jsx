import { useTranslation } from 'react-i18next';

import { Editor } from './Editor';
import { useDraft } from './draft/useDraft';
import { NEW_BOT_ID } from '../../api/drafts';
import { ErrorState, Screen, Skeleton, SkeletonGroup } from '../../components';

const EditorSkeleton = () => (
  <SkeletonGroup>
    <Skeleton className="h-9" />
    <Skeleton className="h-11 rounded-control" />
    <Skeleton className="h-9 w-3/4 rounded-control" />
    <Skeleton className="h-96 rounded-card" />
  </SkeletonGroup>
);

/** The routes NewBot and BotEditor. The optional parameter `tab` is the selected tab. */
export const EditorScreen = ({ route }) => {
  const { t } = useTranslation();
  const { botId = NEW_BOT_ID } = route.params ?? {};
  const { loadingQuery, ...draft } = useDraft(botId);

  if (draft.store) return <Editor key={botId} botId={botId} {...draft} />;
  return (
    <Screen
      title={t(botId === NEW_BOT_ID ? 'editor.newBot' : 'editor.editBot')}
    >
      {loadingQuery.isError ? (
        <ErrorState
          error={loadingQuery.error}
          isRetrying={loadingQuery.isFetching}
          onRetry={loadingQuery.refetch}
        />
      ) : (
        <EditorSkeleton />
      )}
    </Screen>
  );
};
