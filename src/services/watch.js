import { NativeEventEmitter, TurboModuleRegistry } from 'react-native';

const bridge = () => TurboModuleRegistry.get('WatchBridge');

export const watch = {
  /**
   * Hands a snapshot to the system, in place of any that it still holds. Resolves to
   * 'sent', 'unreachable', or 'unavailable' if no paired watch has the app.
   */
  async send(snapshot) {
    // As one string, since Apple's property lists cannot hold all that JSON can.
    return bridge()?.send(JSON.stringify(snapshot)) ?? 'unavailable';
  },

  /** Calls `listener` when a watch may have come or gone. Returns how to stop. */
  onLinkChange(listener) {
    const subscription =
      bridge() &&
      new NativeEventEmitter(bridge()).addListener(
        'watchLinkChanged',
        listener,
      );
    return () => subscription?.remove();
  },
};
