import { VisibilityTab } from './VisibilityTab';
import { ContextTab } from './context/ContextTab';

/** The tabs that follow Prompt. Each is mounted in a ScrollView while it is selected. */
export const TAB_COMPONENTS = {
  context: ContextTab,
  visibility: VisibilityTab
};
