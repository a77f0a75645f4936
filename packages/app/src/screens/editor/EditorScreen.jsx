import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Editor } from './Editor';
import { PendingDraft } from './PendingDraft';
import { useDraft } from './draft/useDraft';
import { FIELDS_BY_TAB } from './form/fields';
import { NEW_BOT_ID } from '../../api/drafts';
import { Skeleton, SkeletonParagraphs } from '../../components';

const EditorSkeleton = () => (
  <>
    <View className="flex-row justify-between gap-3 border-b border-border pb-4 pt-3">
      {Object.keys(FIELDS_BY_TAB).map(tab => (
        <Skeleton key={tab} className="max-w-16 flex-1" />
      ))}
    </View>
    <Skeleton className="h-11 rounded-control" />
    <View className="flex-row gap-1.5">
      <Skeleton className="h-9 w-28 rounded-control" />
      <Skeleton className="h-9 w-24 rounded-control" />
    </View>
    <SkeletonParagraphs paragraphCount={4} />
  </>
);

/** The routes NewBot and BotEditor. The optional parameter `tab` is the selected tab. */
export const EditorScreen = ({ route }) => {
  const { t } = useTranslation();
  const { botId = NEW_BOT_ID } = route.params ?? {};
  const { loadingQuery, ...draft } = useDraft(botId);

  if (draft.store) return <Editor key={botId} botId={botId} {...draft} />;
  return (
    <PendingDraft
      title={t(botId === NEW_BOT_ID ? 'editor.newBot' : 'editor.editBot')}
      query={loadingQuery}
      skeleton={<EditorSkeleton />}
    />
  );
};
