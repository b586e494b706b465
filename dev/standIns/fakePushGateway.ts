import type { LocalNotification, PushGateway } from '../../src/platform/adapters';
import { createEmitter } from '../../test/adapters/emitter';

/** The only `PushGateway`: it contacts no service, and emits a test alert on request. */
export function createFakePushGateway(): PushGateway & { emitTestAlert(): void } {
  const messages = createEmitter<[LocalNotification]>();
  let isRegistered = false;
  return {
    register() {
      isRegistered = true;
      return Promise.resolve();
    },
    onMessage: messages.subscribe,
    emitTestAlert() {
      if (!isRegistered) return;
      const body = 'Sent by the fake push gateway.';
      messages.emit({ channel: 'problems', title: 'Test alert', body, minerId: null });
    },
  };
}
