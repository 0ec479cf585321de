import { OfflineDetailScreen, OfflineHistoryScreen } from '../changes/OfflineHistoryScreens';
import { ApiHelpScreen } from '../connect/ApiHelpScreen';
import { FingerprintReviewScreen } from '../inventory/FingerprintReviewScreen';
import { ImportPreviewScreen } from '../inventory/ImportPreviewScreen';
import { ImportScreen } from '../inventory/ImportScreen';
import { PasswordUpdateScreen } from '../inventory/PasswordUpdateScreen';
import { PaywallScreen } from '../paywall/PaywallScreen';
import { LicencesScreen } from '../settings/LicencesScreen';
import { PrivacyScreen } from '../settings/PrivacyScreen';
import { ProfileEditorScreen } from '../switches/ProfileEditorScreen';
import { JoinGroupScreen } from '../sync/JoinGroupScreen';
import { LinkDeviceScreen } from '../sync/LinkDeviceScreen';
import { PendingChangeScreen } from '../sync/PendingChangeScreen';
import { SyncScreen } from '../sync/SyncScreen';
import { AppStack } from './AppStack';
import { HomeTabs } from './HomeTabs';
import type { ScreenComponents } from './routeParams';
import { SwitchSessionScreen } from './SwitchSessionScreen';

const screens: ScreenComponents = {
  Home: HomeTabs,
  ProfileEditor: ProfileEditorScreen,
  Switch: SwitchSessionScreen,
  ChangeHistory: OfflineHistoryScreen,
  ChangeHistoryDetail: OfflineDetailScreen,
  Import: ImportScreen,
  ImportPreview: ImportPreviewScreen,
  FingerprintReview: FingerprintReviewScreen,
  PasswordUpdate: PasswordUpdateScreen,
  ApiHelp: ApiHelpScreen,
  Paywall: PaywallScreen,
  Privacy: PrivacyScreen,
  Licences: LicencesScreen,
  Sync: SyncScreen,
  LinkDevice: LinkDeviceScreen,
  JoinGroup: JoinGroupScreen,
  PendingChange: PendingChangeScreen,
};

export function RootNavigator() {
  return <AppStack initialRouteName="Home" screens={screens} />;
}
