export interface LogEntry {
  /** As the switch prints it, because NX-OS omits the time zone. */
  timestamp: string | null;
  /** Syslog severity: 0 (emergency) to 7 (debug). */
  severity: number | null;
  facility: string | null;
  mnemonic: string | null;
  message: string;
}

export interface LogBuffer {
  /** Newest first. */
  entries: LogEntry[];
  /** The IOS-XE setting whose absence limits the log. */
  missingSetting: 'snmp' | 'historySize' | null;
}

export interface SwitchCheckpoint {
  /** Without the file system prefix and `.cfg` suffix that IOS-XE adds. */
  name: string;
  /** Epoch milliseconds. NX-OS prints its local time without a zone, which is read as UTC. */
  createdAt: number | null;
  createdBy: string | null;
  /** NX-OS's `system-*` entries, which occupy no user slot and cannot be deleted. */
  isSystem: boolean;
}

export interface FlashFile {
  /** Relative to FlashListing.fileSystem. */
  name: string;
  sizeBytes: number | null;
  modifiedAt: number | null;
  isDirectory: boolean;
}

export interface FlashListing {
  /** `bootflash:` or `flash:`. */
  fileSystem: string;
  totalBytes: number | null;
  freeBytes: number | null;
  files: FlashFile[];
}

/** File names are relative to the flash file system, as in FlashFile.name. */
export interface BootImageSet {
  systemImage: string | null;
  kickstartImage: string | null;
}

export interface BootInfo {
  running: BootImageSet;
  /** The boot variable in the running configuration. */
  configured: BootImageSet;
  /** What the next reload uses; it differs from `configured` until the configuration is saved. */
  nextReload: BootImageSet;
  /** In IOS-XE install mode the boot variable does not select the version. */
  isInstallMode: boolean;
  activePackages: string[];
  /** The running version, where the switch does not confirm which file it booted; otherwise null. */
  unconfirmedImageVersion: string | null;
}
