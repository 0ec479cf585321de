/** Logins that every simulated switch accepts. */
export const adminCredential = { username: 'admin', password: 'Simulated-Admin-1' };
export const readOnlyCredential = { username: 'viewer', password: 'Simulated-Viewer-1' };
export const snmpCommunity = 'Simulated-Community-1';
