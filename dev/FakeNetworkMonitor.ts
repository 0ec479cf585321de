import type { NetworkMonitor } from '../src/lib/services/AppServices';

export class FakeNetworkMonitor implements NetworkMonitor {
  isLinkUp = true;
  private readonly listeners = new Set<(isLinkUp: boolean) => void>();

  setLinkState(isLinkUp: boolean): void {
    this.isLinkUp = isLinkUp;
    for (const listener of this.listeners) listener(isLinkUp);
  }

  addLinkListener(listener: (isLinkUp: boolean) => void): () => void {
    this.listeners.add(listener);
    listener(this.isLinkUp);
    return () => this.listeners.delete(listener);
  }
}
