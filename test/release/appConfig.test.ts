import { runExpoTool } from './runExpoTool';

function readSyncServerUrl(value) {
  const output = runExpoTool('expo', ['config', '--type', 'public', '--json'], { SYNC_SERVER_URL: value });
  return JSON.parse(output).extra.syncServerUrl;
}

describe('SYNC_SERVER_URL', () => {
  it('is normalised', () => {
    expect(readSyncServerUrl(' HTTPS://Sync.Example.com:8443/api/ ')).toBe(
      'https://sync.example.com:8443/api',
    );
  });

  it('is optional', () => {
    expect(readSyncServerUrl('')).toBeUndefined();
  });

  it.each(['http://sync.example.com', 'sync.example.com', 'https://user@sync.example.com'])(
    'refuses %s',
    (value) => {
      expect(() => runExpoTool('expo', ['config'], { SYNC_SERVER_URL: value })).toThrow(
        'SYNC_SERVER_URL must be an https:// URL',
      );
    },
  );
});
