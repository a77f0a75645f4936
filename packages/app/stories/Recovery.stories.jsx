import { RecoveryScreen } from '../src/components';
import { NotFoundScreen } from '../src/navigation/NotFoundScreen';
import { createStory } from '../testing/createStory';

export default { title: 'Recovery' };

export const RenderError = createStory(() => (
  <RecoveryScreen resetErrorBoundary={() => {}} onBack={() => {}} />
));
export const NotFound = createStory(NotFoundScreen);
