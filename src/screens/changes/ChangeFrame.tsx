import { usePreventRemove } from '@react-navigation/native';
import { useSwitchSession } from '../../hooks/useSwitchSession';
import { joinDetails } from '../../lib/format/joinDetails';
import { formatEndpoint } from '../../lib/profiles/endpoint';
import { SwitchScreen, type SwitchScreenProps } from '../shared/SwitchScreen';

/** Names the target switch with its address. While `isBusy`, neither the header, a gesture nor Android back leaves. */
export function ChangeFrame({
  isBusy = false,
  onClose,
  ...screenProps
}: SwitchScreenProps & { isBusy?: boolean }) {
  const { profile } = useSwitchSession();
  usePreventRemove(isBusy, () => undefined);
  return (
    <SwitchScreen
      subtitle={joinDetails(profile.name, formatEndpoint(profile))}
      hasBackButton={false}
      onClose={isBusy ? undefined : onClose}
      {...screenProps}
    />
  );
}
