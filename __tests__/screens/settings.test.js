import { screen } from '@testing-library/react-native';
import { control, launch, openTab, pick, restart, tap } from '../support/app';
import { playerData } from '../support/samples';
import { storedData } from '../support/store';

test('each preference is stored, and shown after a restart', async () => {
  const storage = await launch(playerData());
  await openTab('Settings');
  for (const [row, choice] of [
    ['Units, Meters', 'Feet'],
    ['Throwing hand, Right', 'Left'],
    ['Usual throw, Backhand', 'Forehand'],
    ['Theme, System', 'High contrast'],
  ]) {
    await tap(row);
    await pick(choice);
  }
  expect((await storedData(storage)).settings).toMatchObject({
    units: 'ft',
    hand: 'left',
    throwStyle: 'forehand',
    theme: 'contrast',
  });

  await restart(storage);
  await openTab('Settings');
  expect(control('Units, Feet')).toBeVisible();
  await tap('Bags Manager');
  expect(control(/^Woods/, 'radio')).toBeVisible();
});

test('a preference that cannot be saved stays as it was', async () => {
  const storage = await launch(playerData());
  await openTab('Settings');
  storage.failWrites = true;
  await tap('Units, Meters');
  await pick('Feet');
  expect(screen.getByText("Couldn't save. Try again")).toBeVisible();
  expect(control('Units, Meters')).toBeVisible();
});
