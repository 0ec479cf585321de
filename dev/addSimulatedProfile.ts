import type { ProfileFields, SwitchProfile } from '../src/lib/profiles/SwitchProfile';
import { saveProfile, type StoreContext } from '../src/lib/store/profileCommands';
import { storeProfiles } from '../src/lib/store/profilesSlice';
import type { Credential } from '../src/lib/transport/credential';
import type { SimulatedSwitch } from './simulator/SimulatedSwitch';
import { adminCredential } from './testCredentials';

/** Saves a profile for a simulated switch, already pinned and with its platform known. */
export async function addSimulatedProfile(
  context: StoreContext,
  simulatedSwitch: SimulatedSwitch,
  { credential = adminCredential, ...overrides }: Partial<SwitchProfile> & { credential?: Credential } = {},
): Promise<SwitchProfile> {
  const { name, host, site, platform } = simulatedSwitch.definition;
  const fields: ProfileFields = {
    name,
    host,
    site,
    port: 443,
    apiType: 'auto',
    trustMode: 'tofu',
    vrfNote: '',
    syncEnabled: true,
  };
  const savedProfile = await saveProfile(context, { fields, credential });
  const pinnedFingerprint = simulatedSwitch.getCertificate().fingerprint;
  const profile = {
    ...savedProfile,
    platform,
    pinnedFingerprint,
    pinnedAt: savedProfile.updatedAt,
    ...overrides,
  };
  context.store.dispatch(storeProfiles([profile]));
  return profile;
}
