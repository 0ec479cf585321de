export const frontPanel = {
  title: 'Front panel',
  colorBy: 'Colour ports by',
  modes: { status: 'Status', speed: 'Speed', vlan: 'VLAN', poe: 'PoE', utilisation: 'Utilisation' },
  legendEntry: '{{label}} ({{portCount}})',
  trunk: 'Trunk',
  routed: 'Routed',
  otherVlans: 'Other VLANs',
  utilisation: { low: 'Under 10%', moderate: '10–49%', high: '50–79%', saturated: '80% and over' },
  emptyTitle: 'No front ports',
  emptyDetail: 'This switch reported no physical ports. Its other interfaces are on the Interfaces tab.',
} as const;
