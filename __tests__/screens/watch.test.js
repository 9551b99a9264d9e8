import { render, screen } from '@testing-library/react-native';
import { WatchStatus } from '../../src/components/watch/WatchStatus';
import { ThemeProvider } from '../../src/design-system/theme';
import { formatTime } from '../../src/i18n';
import * as service from '../../src/services/watch';
import { createWatchStandIn } from '../../src/services/watchStandIn';
import { renameBag } from '../../src/store/bagActions';
import { openStore } from '../../src/store/store';
import { startWatchSync } from '../../src/store/watchSync';
import { launch, settle, tap } from '../support/app';
import { playerData } from '../support/samples';
import { storageWith } from '../support/store';

jest.mock('../../src/services/watch', () => ({ watch: {} }));

let watch;

beforeEach(() => {
  jest.setSystemTime(new Date('2026-06-15T09:10:00Z'));
  watch = Object.assign(service.watch, createWatchStandIn());
});

const driverWears = () =>
  watch.received.map(
    ({ discs }) => discs.find(disc => disc.name === 'Blue Driver').wear,
  );

async function openDriver() {
  await launch(playerData());
  expect(watch.received).toEqual([]);
  await settle(1000);
  await tap(/^Blue Driver/);
}

test('check 12: new wear reaches the watch with a new time', async () => {
  await openDriver();
  await settle(60000);
  await tap(/^Increase wear/i);
  await settle(100);

  expect(driverWears()).toEqual([3, 4]);
  expect(watch.received.map(snapshot => snapshot.updatedAt)).toEqual([
    '2026-06-15T09:10:00Z',
    '2026-06-15T09:11:01Z',
  ]);
});

test('wear changed out of reach arrives once, at its last value', async () => {
  await openDriver();
  watch.setLink('unreachable');
  for (let taps = 0; taps < 3; taps += 1) await tap(/^Increase wear/i);
  await settle(100);
  expect(driverWears()).toEqual([3]);

  watch.setLink('reachable');
  await settle(100);
  expect(driverWears()).toEqual([3, 6]);
});

test('the status says no watch, queued, or when it was sent', async () => {
  const data = playerData();
  await openStore(storageWith(data));
  watch.setLink('unavailable');
  const stop = startWatchSync(watch);
  await render(
    <ThemeProvider name="light">
      <WatchStatus />
    </ThemeProvider>,
  );
  await settle(100);
  expect(screen.getByText('No watch')).toBeVisible();

  watch.setLink('unreachable');
  await renameBag(data.settings.activeBagId, 'League');
  await settle(3600000);
  expect(screen.getByText(/^Queued/)).toBeVisible();

  watch.setLink('reachable');
  await settle(100);
  const time = formatTime('2026-06-15T10:10:00Z');
  expect(screen.getByText(`Sent ${time}`)).toBeVisible();
  stop();
});
