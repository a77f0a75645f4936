import { ScrollView, View } from 'react-native';

import { useEditor } from './EditorContext';
import { PromptTab } from './prompt/PromptTab';
import { TAB_COMPONENTS } from './tabComponents';

export const EditorBody = ({ tab, isWriting, onPromptFocusChange }) => {
  const { savedBot } = useEditor();
  const SelectedTab = TAB_COMPONENTS[tab];

  return (
    <>
      {/* Prompt stays mounted, to keep its undo history and cursor. */}
      <View style={{ flex: 1, display: SelectedTab ? 'none' : 'flex' }}>
        <PromptTab
          isSelected={!SelectedTab}
          isWriting={isWriting}
          onFocusChange={onPromptFocusChange}
        />
      </View>
      {SelectedTab && (
        <ScrollView
          key={tab}
          keyboardShouldPersistTaps="handled"
          className="-mx-4 -mb-4"
          contentContainerClassName="gap-3 px-4 pb-4"
        >
          <SelectedTab botId={savedBot?.id} />
        </ScrollView>
      )}
    </>
  );
};
