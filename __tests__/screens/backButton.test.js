import { screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import {
  control,
  field,
  fill,
  launch,
  openTab,
  rowNames,
  settle,
  tap,
} from '../support/app';
import { pressBack } from '../support/phone';
import { playerData } from '../support/samples';

// The iOS run gets Android's button too, so that no test is skipped.
jest.mock('react-native/Libraries/Utilities/BackHandler', () =>
  jest.requireActual('react-native/Libraries/Utilities/BackHandler.android'),
);

const heading = name => screen.queryByRole('heading', { name });

beforeEach(async () => {
  BackHandler.exitApp = jest.fn();
  await launch(playerData());
});

test('back closes a sheet, then the screen under it, then the app', async () => {
  await tap(/^Zone/);
  await tap('Retire');
  await pressBack();
  expect(heading('Retire Zone')).toBeNull();
  expect(heading('Zone')).toBeVisible();
  await pressBack();
  expect(rowNames()).toHaveLength(8);
  expect(BackHandler.exitApp).not.toHaveBeenCalled();
  await pressBack();
  expect(BackHandler.exitApp).toHaveBeenCalledTimes(1);
});

test('back from a sheet with typed text asks, and back from the question keeps the text', async () => {
  await tap(/^Zone/);
  await tap('Retire');
  await fill({ Note: 'In the pond' });
  await pressBack();
  expect(heading('Discard your changes?')).toBeVisible();
  await pressBack();
  expect(screen.getByDisplayValue('In the pond')).toBeVisible();
  await pressBack();
  await tap('Discard');
  await settle(300);
  await tap('Retire');
  await pressBack();
  expect(heading('Discard your changes?')).toBeNull();
  expect(heading('Zone')).toBeVisible();
});

test('back closes a sheet, then the selection under it', async () => {
  await tap('Select');
  await tap(/^Zone/);
  await tap('Move');
  await pressBack();
  expect(heading('1 selected')).toBeVisible();
  await pressBack();
  expect(control('Select')).toBeVisible();
  expect(BackHandler.exitApp).not.toHaveBeenCalled();
});

test("back leaves another tab's selection alone", async () => {
  await tap('Select');
  await openTab('Collection');
  await pressBack();
  expect(heading('0 selected')).toBeVisible();
});

test('back from a changed form asks, and back from the question keeps the form', async () => {
  await tap('Add disc');
  await fill({ Name: 'Half done' });
  await pressBack();
  expect(heading('Discard your changes?')).toBeVisible();
  await pressBack();
  expect(field('Name')).toHaveDisplayValue('Half done');
});
