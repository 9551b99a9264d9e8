const NAME = 'discbag';
const channel = new BroadcastChannel(NAME);

/** Browsers offer locks to https and localhost only; elsewhere the revision check stands alone. */
export const withLock = task =>
  navigator.locks ? navigator.locks.request(NAME, task) : task();

export const announceWrite = () => channel.postMessage('written');

export function onOtherWrite(listener) {
  channel.onmessage = listener;
}
