import { VisibilityTab } from './VisibilityTab';
import { ContextTab } from './context/ContextTab';
import { ModelTab } from './model/ModelTab';
import { RiskTab } from './risk/RiskTab';

/** The tabs that follow Prompt. Each is mounted in a ScrollView while it is selected. */
export const TAB_COMPONENTS = {
  context: ContextTab,
  risk: RiskTab,
  model: ModelTab,
  visibility: VisibilityTab
};
