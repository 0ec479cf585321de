import { ListRow } from '../../src/components/ListRow';
import { RowGroup } from '../../src/components/RowGroup';
import { Screen } from '../../src/components/Screen';
import { Section } from '../../src/components/Section';
import { STORE_BEHAVIOURS } from '../FakeEntitlementStore';
import { adminCredential } from '../testCredentials';
import type { DevControls } from './devControls';
import { faultPresets } from './faultPresets';

export function DevMenuScreen({ controls, onClose }: { controls: DevControls; onClose: () => void }) {
  const { entitlementStore, networkMonitor } = controls.services;
  const { switches } = controls.network;
  const hosts = switches.map(({ definition }) => definition.host).join(', ');

  function renderCommand(title: string, runCommand: () => unknown) {
    function handlePress(): void {
      runCommand();
      onClose();
    }
    return <ListRow key={title} title={title} onPress={handlePress} />;
  }

  return (
    <Screen title="Dev menu" onClose={onClose}>
      <Section
        title="Simulator"
        footnote={`Hosts: ${hosts}. Login: ${adminCredential.username} / ${adminCredential.password}`}
      >
        <RowGroup>
          {renderCommand('Load simulated switches', controls.loadSimulatedSwitches)}
          {renderCommand('Skip ahead 10 minutes', () => controls.simulatePolls(20))}
          {renderCommand(networkMonitor.isLinkUp ? 'Go offline' : 'Go online', () =>
            networkMonitor.setLinkState(!networkMonitor.isLinkUp),
          )}
        </RowGroup>
      </Section>
      <Section title="Subscription">
        <RowGroup>
          {renderCommand('Grant entitlement', () => entitlementStore.setExpiry(365))}
          {renderCommand('Expire entitlement', () => entitlementStore.setExpiry(-4))}
        </RowGroup>
      </Section>
      <Section title="Faults">
        <RowGroup>
          {Object.entries(faultPresets).map(([title, applyPreset]) =>
            renderCommand(title, () => switches.forEach(applyPreset)),
          )}
        </RowGroup>
      </Section>
      <Section title="Store behaviour">
        <RowGroup>
          {STORE_BEHAVIOURS.map((behaviour) =>
            renderCommand(behaviour, () => Object.assign(entitlementStore, { behaviour })),
          )}
        </RowGroup>
      </Section>
    </Screen>
  );
}
