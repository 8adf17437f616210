import type { RateSocketListeners, RateSocketService, Unsubscribe } from '../src/services/types';

export class FakeRateSocket implements RateSocketService {
  private readonly subscriptions = new Set<RateSocketListeners>();

  get connectionCount(): number {
    return this.subscriptions.size;
  }

  subscribe(listeners: RateSocketListeners): Unsubscribe {
    this.subscriptions.add(listeners);
    return () => this.subscriptions.delete(listeners);
  }

  emitRates(payload: unknown): void {
    this.subscriptions.forEach(({ onRates }) => onRates(payload));
  }

  emitReconnect(): void {
    this.subscriptions.forEach(({ onReconnect }) => onReconnect());
  }
}
