import { screen } from '@testing-library/react-native';
import { pickFile } from '../../src/services/fileDialogs';
import {
  control,
  fill,
  launch,
  openTab,
  pick,
  settle,
  tap,
} from '../support/app';
import { sampleBytes } from '../support/spreadsheets';
import { storedData } from '../support/store';

async function preview(name, bytes = sampleBytes(name)) {
  const storage = await launch();
  await openTab('Settings');
  pickFile.mockResolvedValueOnce({ name, bytes });
  await tap('Import spreadsheet');
  return storage;
}

async function confirm(name) {
  await tap(name);
  await settle(100);
}

it('imports by the answers given', async () => {
  const storage = await preview('one-cell.csv');
  expect(screen.getByText('Tilt: a fade of 6 is out of range')).toBeTruthy();
  expect(control('Use 5', 'radio')).toBeChecked();
  await pick('10 is beaten');
  await pick('Leave out');
  expect(screen.getByText('A fade of 6 is out of range')).toBeTruthy();
  await confirm('Import 1 disc');
  expect((await storedData(storage)).discs).toMatchObject([
    { name: 'Leopard3', wear: 4 },
  ]);
});

it('lets a column be given another meaning', async () => {
  const storage = await preview('a.csv', Buffer.from('Mold,Farbe\nRoc,Red'));
  await tap(/^Farbe, Add to notes/);
  await pick('Color');
  await confirm('Import 1 disc');
  expect((await storedData(storage)).discs).toMatchObject([
    { color: 'Red', notes: '' },
  ]);
});

it('checks typed numbers, and keeps them through a failed write', async () => {
  const storage = await preview('molds-only.csv');
  await tap(/^Garage Plastics Prototype 9/);
  await fill({ Speed: '16', Glide: '5', Turn: '−1', Fade: '2' });
  await tap('Use these numbers');
  expect(screen.getByText(/^Enter 1 to 15/)).toBeTruthy();
  await fill({ Speed: '9' });
  await tap('Use these numbers');
  await settle(500);

  storage.failWrites = true;
  await confirm('Import 5 discs');
  expect(screen.getByText("Couldn't save. Try again")).toBeTruthy();
  storage.failWrites = false;
  await confirm('Import 5 discs');
  expect((await storedData(storage)).discs).toHaveLength(5);
});

it('cannot import past the limit', async () => {
  await preview('a.csv', Buffer.from(`Mold,Qty${'\nRoc,100'.repeat(101)}`));
  expect(screen.getByText(/The limit is 10,000 discs/)).toBeTruthy();
  expect(control('Import 10,100 discs')).toBeDisabled();
});
