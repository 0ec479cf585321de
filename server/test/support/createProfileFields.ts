export function createProfileFields(overrides = {}) {
  return {
    name: 'leaf-1',
    host: 'leaf-1.example.net',
    port: 443,
    apiType: 'nxapi',
    platform: 'nxos',
    trustMode: 'tofu',
    vrfNote: 'management',
    site: 'DC1',
    updatedAt: '2025-03-01T12:00:00.000Z',
    deleted: false,
    ...overrides,
  } as const;
}
