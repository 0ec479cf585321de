import type { Inventory, ProcessUsage } from '../model/hardware';
import type {
  IpInterface,
  PoePort,
  PortChannel,
  SwitchInterface,
  Switchport,
  Transceiver,
} from '../model/interfaces';
import type { MacEntry, Neighbour, NeighbourProtocol, SpanningTree, Vlan, VpcStatus } from '../model/layer2';
import type { AddressFamily, ArpEntry, Route, Vrf } from '../model/layer3';
import type { Overview } from '../model/overview';
import type { SavedState } from '../model/platform';
import type { BootInfo, FlashListing, LogBuffer, SwitchCheckpoint } from '../model/system';
import type { SwitchHttpClientOptions } from '../transport/createSwitchHttpClient';
import type { Credential } from '../transport/credential';
import type { IosxeConfigReader } from './iosxe/IosxeConfigReader';
import type { NxosConfigReader } from './nxos/NxosConfigReader';
import type { Operation, WriteResult } from './operation';

export interface DriverOptions extends Omit<SwitchHttpClientOptions, 'isReadRequest'> {
  credential: Credential;
  /** Called after every request: null for any reply that proves the login, otherwise the connection error. */
  onRequestSettled?(connectionError: unknown): void;
  /** Epoch milliseconds, for stamping an overview. */
  getCurrentTime(): number;
  /** Waits between polls of a datastore lock. Tests pass one that does not sleep. */
  waitForDelay(delayMs: number): Promise<void>;
}

/** Every method rejects with a SwitchError. A view that the platform lacks rejects with `unsupported`. */
export interface SwitchReads {
  getOverview(): Promise<Overview>;
  /** `unknown` when the account may not read it. */
  getSavedState(): Promise<SavedState>;
  getInterfaces(): Promise<SwitchInterface[]>;
  /** Layer 2 ports only; a routed port has no entry. */
  getSwitchports(): Promise<Switchport[]>;
  getIpInterfaces(): Promise<IpInterface[]>;
  getTransceivers(): Promise<Transceiver[]>;
  /** Empty on a switch without PoE. */
  getPoePorts(): Promise<PoePort[]>;
  getPortChannels(): Promise<PortChannel[]>;
  getVlans(): Promise<Vlan[]>;
  /** Filters on the switch where its API allows it. A table too large for one reply is read per VLAN. */
  getMacEntries(filter?: {
    macAddress?: string;
    vlanId?: number;
    interfaceName?: string;
  }): Promise<MacEntry[]>;
  /** ARP entries or IPv6 neighbours of every VRF. */
  getArpEntries(family: AddressFamily, filter?: { ipAddress?: string }): Promise<ArpEntry[]>;
  /** Includes DEFAULT_VRF_NAME. */
  getVrfs(): Promise<Vrf[]>;
  getRoutes(vrfName: string, family: AddressFamily): Promise<Route[]>;
  getSpanningTree(): Promise<SpanningTree>;
  /** An LLDP read on IOS-XE 26.1.1 rejects with `confirmationRequired` unless `isRiskConfirmed` is set. */
  getNeighbours(protocol: NeighbourProtocol, options?: { isRiskConfirmed?: boolean }): Promise<Neighbour[]>;
  /** null without a vPC domain, and always on IOS-XE. */
  getVpcStatus(): Promise<VpcStatus | null>;
  getProcesses(): Promise<ProcessUsage[]>;
  getInventory(): Promise<Inventory>;
  getLogs(): Promise<LogBuffer>;
  /** Indented text with every secret masked. */
  getRunningConfig(): Promise<string>;
  /** The masked running-to-startup difference, or null where the platform provides none. */
  getUnsavedDiff(): Promise<string | null>;
  getBootInfo(): Promise<BootInfo>;
  getFlashListing(): Promise<FlashListing>;
  getCheckpoints(): Promise<SwitchCheckpoint[]>;
  /** The masked commands that a rollback would run, or null where the platform cannot list them. */
  getRollbackPatch(checkpointName: string): Promise<string[] | null>;
  /** One read that logs in again without the session cookie. A refusal returns false and keeps the session. */
  verifyLogin(): Promise<boolean>;
}

/** A write that is not a configuration edit. */
export type SwitchAction =
  | { type: 'rollback'; checkpointName: string }
  | { type: 'saveConfig' }
  | { type: 'deleteFile'; fileName: string }
  | { type: 'clearCounters'; interfaceName: string };

/** Only lib/changes calls these. None retries, except after a RESTCONF lock refusal. */
export interface SwitchWrites {
  /** Deletes `obsoleteNames`, creates the checkpoint, and rejects unless the switch then lists it. */
  createCheckpoint(name: string, obsoleteNames: string[]): Promise<void>;
  /** Rejects if the switch still lists the checkpoint afterwards. */
  deleteCheckpoint(name: string): Promise<void>;
  /**
   * Sends operations in order and stops at the first that the switch refuses, which resolves with `failure`.
   * It rejects only when an operation's outcome is unknown: a lost, truncated or unreadable reply.
   */
  sendOperations(operations: Operation[]): Promise<WriteResult>;
  /** The operations that runAction sends, for the preview. */
  planAction(action: SwitchAction): Promise<Operation[]>;
  /** Rejects with `rejected` and the switch's masked text or log when the reply reports a failure. */
  runAction(action: SwitchAction): Promise<void>;
}

export interface DriverCapabilities {
  /** The size of the checkpoint table, or null where checkpoints are files. */
  maxCheckpointCount: number | null;
  /** false where LLDP and flash listings (and so checkpoints) may be read only on a user action. */
  canPollLldpAndFlash: boolean;
  /** false where getRollbackPatch always returns null. */
  hasRollbackPatch: boolean;
}

export type SwitchDriver = SwitchReads &
  SwitchWrites & { capabilities: DriverCapabilities } & (
    | { platform: 'nxos'; configReader: NxosConfigReader }
    | { platform: 'iosxe'; configReader: IosxeConfigReader }
  );
