import { firstChoices } from '../../src/domain/spreadsheet/plan';
import { pickFile, saveFile } from '../../src/services/fileDialogs';
import { createStorageStandIn } from '../../src/services/storageStandIn';
import {
  exportSpreadsheet,
  importSpreadsheet,
  pickSpreadsheet,
  previewImport,
} from '../../src/store/spreadsheetActions';
import { openStore, useStore } from '../../src/store/store';
import { sampleBytes } from '../support/spreadsheets';

jest.mock('../../src/services/fileDialogs', () => ({
  pickFile: jest.fn(),
  saveFile: jest.fn(),
}));

const state = useStore.getState;
let storage;

function pick(name) {
  pickFile.mockResolvedValueOnce({ name, bytes: sampleBytes(name) });
  return pickSpreadsheet();
}

async function bringIn(name) {
  const { table, fingerprint } = await pick(name);
  const plan = previewImport(table, firstChoices(table), state().data.discs);
  return importSpreadsheet(plan.discs, fingerprint);
}

beforeEach(() => {
  storage = createStorageStandIn();
  return openStore(storage);
});

it('imports in one write, and knows the file after a restart', async () => {
  const write = jest.spyOn(storage, 'setMany');
  await bringIn('molds-only.csv');
  expect(write).toHaveBeenCalledTimes(1);

  await openStore(storage);
  expect(state().data.discs).toHaveLength(4);
  expect((await pick('molds-only.csv')).importedOn).toMatch(/^\d{4}-/);
  expect((await pick('clean.csv')).importedOn).toBeUndefined();
});

it('takes back the discs, the new bag and the memory of the file', async () => {
  await bringIn('clean.csv');
  const before = state().data;
  await bringIn('molds-only.csv');
  await state().notice.undo();
  expect(state().data).toEqual(before);
  expect((await pick('molds-only.csv')).importedOn).toBeUndefined();
  expect((await pick('clean.csv')).importedOn).toBeDefined();
});

it('changes nothing when the write fails', async () => {
  storage.failWrites = true;
  expect(await bringIn('molds-only.csv')).toBe(false);
  expect(state()).toMatchObject({
    data: { discs: [], bags: [] },
    notice: { text: "Couldn't save. Try again" },
  });
  expect((await pick('molds-only.csv')).importedOn).toBeUndefined();
});

it('refuses a file that is not UTF-8', async () => {
  await expect(pick('windows-1252.csv')).rejects.toMatchObject({
    code: 'spreadsheet:file.notCsv',
  });
});

it.each([
  ['saved', async () => true, '2 discs exported'],
  ['canceled', async () => false, '2 discs imported'],
  ['refused', () => Promise.reject(), "Couldn't save the file. Try again"],
])('says the truth about an export that is %s', async (_, outcome, text) => {
  await bringIn('clean.csv');
  saveFile.mockImplementationOnce(outcome);
  await exportSpreadsheet();
  expect(state().notice.text).toBe(text);
});
