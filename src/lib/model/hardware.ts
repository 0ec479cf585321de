export interface SystemResources {
  cpuPercent: number | null;
  memoryUsedBytes: number | null;
  memoryTotalBytes: number | null;
}

export interface ProcessUsage {
  processId: number;
  name: string;
  cpuPercent: number | null;
}

export interface Fan {
  name: string;
  status: 'ok' | 'failed' | 'absent' | 'unknown';
}

export interface PowerSupply {
  name: string;
  model: string | null;
  status: 'ok' | 'failed' | 'unpowered' | 'absent' | 'unknown';
  outputWatts: number | null;
  capacityWatts: number | null;
}

export interface TemperatureSensor {
  name: string;
  celsius: number | null;
  minorThresholdCelsius: number | null;
  majorThresholdCelsius: number | null;
  status: 'ok' | 'minor' | 'major' | 'unknown';
}

export interface Environment {
  fans: Fan[];
  powerSupplies: PowerSupply[];
  temperatureSensors: TemperatureSensor[];
}

export interface HardwareModule {
  name: string;
  description: string | null;
  model: string | null;
  serial: string | null;
}

export interface StackMember {
  number: number;
  role: 'active' | 'standby' | 'member' | null;
  isReady: boolean;
  serial: string | null;
  priority: number | null;
}

export interface Inventory {
  modules: HardwareModule[];
  stackMembers: StackMember[];
}

/** An alarm that the switch itself raises. */
export interface DeviceAlarm {
  severity: 'critical' | 'warning';
  description: string;
}
