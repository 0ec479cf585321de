import type { RoutePath } from '../staticroute/schema';

export interface BfdTimers {
  transmitMs: number;
  receiveMs: number;
  multiplier: number;
}

/** An interface has its own timers or a template, never both. */
export interface BfdInterface {
  timers: BfdTimers | null;
  templateName: string | null;
}

/** Monitors every static route that names both this interface and this next hop. */
export interface BfdNextHop {
  vrfName: string;
  interfaceName: string;
  nextHop: string;
}

export interface BfdConfig {
  /** NX-OS has global timers. IOS-XE has none, and shares timers through templates. */
  global: { timers: BfdTimers | null };
  /** Keyed by name. null where a template has no timers in milliseconds, which makes it read-only. */
  templates: Record<string, BfdTimers | null>;
  interfaces: Record<string, BfdInterface>;
  /** Keyed by getNextHopKey. */
  nextHops: Record<string, BfdNextHop>;
  /** Whether HSRP uses BFD, for each interface that has a group. */
  hsrpBindings: Record<string, boolean>;
  context: {
    /** The VRF of each routed interface. */
    interfaceVrfs: Record<string, string>;
    staticRoutes: RoutePath[];
    maxIntervalMs: number;
    minMultiplier: number;
    enabledFeatures: string[];
    /** NX-OS: interfaces that still send ICMP redirects, which BFD echo packets would trigger. */
    redirectingInterfaceNames: string[];
  };
}

export function getNextHopKey({ interfaceName, nextHop }: Omit<BfdNextHop, 'vrfName'>): string {
  return `${interfaceName} ${nextHop}`;
}

export function indexNextHops(nextHops: BfdNextHop[]): BfdConfig['nextHops'] {
  return Object.fromEntries(nextHops.map((nextHop) => [getNextHopKey(nextHop), nextHop]));
}

export function listMonitoredRoutes(
  { context }: BfdConfig,
  { interfaceName, nextHop }: BfdNextHop,
): RoutePath[] {
  return context.staticRoutes.filter(
    (route) => route.interfaceName === interfaceName && route.nextHop === nextHop,
  );
}

/** The next hops of static routes that BFD could monitor and does not. */
export function listUnmonitoredNextHops({ nextHops, context }: BfdConfig): BfdNextHop[] {
  const candidates = context.staticRoutes.flatMap(({ vrfName, interfaceName, nextHop }) =>
    nextHop && interfaceName && interfaceName in context.interfaceVrfs
      ? { vrfName, interfaceName, nextHop }
      : [],
  );
  return Object.values(indexNextHops(candidates)).filter((nextHop) => !nextHops[getNextHopKey(nextHop)]);
}
