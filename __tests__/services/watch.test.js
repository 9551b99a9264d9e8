import { DeviceEventEmitter, TurboModuleRegistry } from 'react-native';
import { watch } from '../../src/services/watch';

const SNAPSHOT = { bag: 'Tournament', discs: [] };

const installBridge = bridge =>
  jest
    .spyOn(TurboModuleRegistry, 'get')
    .mockImplementation(name => (name === 'WatchBridge' ? bridge : null));

test('hands the bridge one JSON string, and gives back its answer', async () => {
  const send = jest.fn(async () => 'unreachable');
  installBridge({ send });
  expect(await watch.send(SNAPSHOT)).toBe('unreachable');
  expect(send).toHaveBeenCalledWith('{"bag":"Tournament","discs":[]}');
});

test('starts the bridge by listening, and hears it until stopped', () => {
  const bridge = { addListener: jest.fn(), removeListeners: jest.fn() };
  installBridge(bridge);
  const listener = jest.fn();
  const stop = watch.onLinkChange(listener);
  expect(bridge.addListener).toHaveBeenCalledWith('watchLinkChanged');

  DeviceEventEmitter.emit('watchLinkChanged');
  stop();
  DeviceEventEmitter.emit('watchLinkChanged');
  expect(listener).toHaveBeenCalledTimes(1);
  expect(bridge.removeListeners).toHaveBeenCalledWith(1);
});

test('a build without the bridge has no watch', async () => {
  installBridge(null);
  expect(await watch.send(SNAPSHOT)).toBe('unavailable');
  expect(watch.onLinkChange(() => {})).not.toThrow();
});
