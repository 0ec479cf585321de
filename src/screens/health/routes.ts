import type { ScreenComponents } from '../navigation/routeParams';
import { DiagnosticsScreen } from './diagnostics/DiagnosticsScreen';
import { HardwareScreen } from './hardware/HardwareScreen';
import { LogsScreen } from './logs/LogsScreen';
import { RunningConfigScreen } from './runningConfig/RunningConfigScreen';

export const healthScreens: ScreenComponents = {
  Hardware: HardwareScreen,
  Logs: LogsScreen,
  Diagnostics: DiagnosticsScreen,
  RunningConfig: RunningConfigScreen,
};
