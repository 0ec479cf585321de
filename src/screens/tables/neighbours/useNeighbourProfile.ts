import { useAppSelector } from '../../../hooks/useAppStore';
import type { Neighbour } from '../../../lib/model/layer2';
import { findNeighbourProfile } from '../../../lib/profiles/findNeighbourProfile';
import type { SwitchProfile } from '../../../lib/profiles/SwitchProfile';
import { selectProfiles } from '../../../lib/store/profilesSlice';

export function useNeighbourProfile(neighbour: Neighbour): SwitchProfile | undefined {
  return findNeighbourProfile(neighbour, useAppSelector(selectProfiles));
}
