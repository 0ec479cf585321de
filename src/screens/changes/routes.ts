import { CheckpointsScreen } from '../checkpoints/CheckpointsScreen';
import type { ScreenComponents } from '../navigation/routeParams';
import { ChangeDetailScreen } from './ChangeDetailScreen';
import { ChangePreviewScreen } from './ChangePreviewScreen';

export type ChangeRouteParams = {
  ChangeDetail: { recordId: string };
  Checkpoints: undefined;
};

export const changeScreens: ScreenComponents = {
  ChangePreview: ChangePreviewScreen,
  ChangeDetail: ChangeDetailScreen,
  Checkpoints: CheckpointsScreen,
};
