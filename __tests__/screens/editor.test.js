import { fireEvent, screen } from '@testing-library/react-native';
import { TextInput } from 'react-native';
import {
  control,
  field,
  fill,
  launch,
  openTab,
  pick,
  rowNames,
  settle,
  tap,
} from '../support/app';
import { discNamed, playerData } from '../support/samples';
import { storedData } from '../support/store';

const valuesOf = (...labels) => labels.map(label => field(label).props.value);
const flightTyped = () => valuesOf('Speed', 'Glide', 'Turn', 'Fade');
const errors = () =>
  screen
    .queryAllByText(/^(Required|Enter |Use at most)/)
    .map(text => text.props.children);
const isEditorOpen = () =>
  screen.queryByRole('button', { name: 'Save' }) !== null;

async function startDisc(texts) {
  const storage = await launch();
  await tap('Add disc');
  await fill(texts);
  return storage;
}

describe('a mold', () => {
  test('fills the form in one tap, and the disc starts in the bag', async () => {
    const storage = await startDisc({ Mold: 'dest' });
    await tap(/^Destroyer, Innova/);
    expect(valuesOf('Name', 'Mold', 'Manufacturer')).toEqual([
      'Destroyer',
      'Destroyer',
      'Innova',
    ]);
    expect(flightTyped()).toEqual(['12', '5', '−1', '3']);
    expect(control('Distance', 'radio')).toBeChecked();
    expect(screen.queryByText(/published numbers/)).toBeNull();

    await fill({ Turn: '-1,5' });
    await tap('Save');
    expect(rowNames()).toEqual(['Destroyer']);
    expect(await storedData(storage)).toMatchObject({
      bags: [{ name: 'My bag' }],
      discs: [{ status: 'bag', speed: 12, turn: -1.5 }],
    });
  });

  test('outside the ranges says so, and leaves a name that was typed', async () => {
    await startDisc({ Name: 'Meat hook', Mold: 'tilt' });
    await tap(/^Tilt, Discmania/);
    expect(valuesOf('Name', 'Fade')).toEqual(['Meat hook', '5']);
    expect(
      screen.getByText(/^The published numbers are 9 \/ 1 \/ 1 \/ 6\./),
    ).toBeVisible();
  });
});

test('a half-typed number stays as typed, and the chip and buttons follow it', async () => {
  await startDisc({ Turn: '-', Speed: '4,' });
  expect(flightTyped()).toEqual(['4,', '5', '-', '1']);
  expect(errors()).toEqual([]);
  expect(screen.getByText('Stable')).toBeVisible();

  await fill({ Turn: '-2' });
  expect(screen.getByText('Understable')).toBeVisible();
  await tap('Increase turn');
  await tap('Decrease speed');
  expect(flightTyped()).toEqual(['3.5', '5', '−1.5', '1']);
  expect(screen.getByText('Stable')).toBeVisible();
});

test('each error is on its field, the first takes focus, and each goes once put right', async () => {
  const storage = await startDisc({ Turn: '-', Weight: '99' });
  await tap('Save');
  expect(errors()).toEqual([
    'Required',
    'Enter −5 to 1, in whole or half steps',
    'Enter a whole number from 100 to 200',
  ]);
  const focused = TextInput.prototype.focus.mock.contexts.at(-1);
  expect(focused.props['aria-label']).toBe('Name');

  await fill({ Name: 'Mystery', Weight: '' });
  expect(errors()).toEqual(['Enter −5 to 1, in whole or half steps']);
  await fill({ Turn: '0' });
  await tap('Save');
  expect((await storedData(storage)).discs).toMatchObject([
    { name: 'Mystery', weightG: null },
  ]);
});

test('leaving asks only if something was changed', async () => {
  const storage = await startDisc({});
  await tap('Cancel');
  expect(isEditorOpen()).toBe(false);

  await tap('Add disc');
  await fill({ Name: 'Half done' });
  await tap('Cancel');
  await tap('Keep editing');
  expect(valuesOf('Name')).toEqual(['Half done']);
  await tap('Cancel');
  await tap('Discard');
  expect(isEditorOpen()).toBe(false);
  expect((await storedData(storage)).discs).toEqual([]);
});

test('a double tap on Save makes one disc, however slow the write', async () => {
  const storage = await startDisc({ Name: 'Once' });
  const { setMany } = storage;
  storage.setMany = entries =>
    new Promise(resolve => {
      setTimeout(resolve, 2000);
    }).then(() => setMany(entries));
  await tap('Save');
  await tap('Save');
  await settle(5000);
  expect(rowNames()).toEqual(['Once']);
});

test('a failed write keeps the form, and Save then works', async () => {
  const storage = await startDisc({ Name: 'Keeper', Notes: 'Ace on 7' });
  storage.failWrites = true;
  await tap('Save');
  expect(screen.getByText("Couldn't save. Try again")).toBeVisible();
  expect(valuesOf('Name', 'Notes')).toEqual(['Keeper', 'Ace on 7']);
  expect(await storedData(storage)).toMatchObject({ discs: [], bags: [] });

  storage.failWrites = false;
  await tap('Save');
  expect(rowNames()).toEqual(['Keeper']);
  expect(screen.queryByText("Couldn't save. Try again")).toBeNull();
});

test('"Save and add another" keeps all but the notes, and ignores a double tap', async () => {
  await startDisc({ Name: 'Destroyer', Notes: 'First run' });
  await fireEvent.press(control('Save and add another'));
  await settle(150);
  await fireEvent.press(control('Save and add another'));
  await settle(1000);
  expect(screen.getByText('Destroyer added')).toBeVisible();
  expect(valuesOf('Name', 'Notes')).toEqual(['Destroyer', '']);
  expect(control('Bag, My bag')).toBeVisible();

  await tap('Save and add another');
  await tap('Cancel');
  expect(rowNames()).toEqual(['Destroyer #1', 'Destroyer #2']);
});

test('Duplicate makes a new disc of the same kind, and says so', async () => {
  const data = playerData();
  const original = discNamed(data, 'Blue Driver');
  const storage = await launch(data);
  await tap(/^Blue Driver/);
  await tap('Duplicate');
  await fill({ Weight: '168' });
  await tap('Save');

  expect(screen.getByText('Blue Driver added')).toBeVisible();
  const { discs } = await storedData(storage);
  expect(discs.slice(0, -1)).toEqual(data.discs);
  expect(discs.at(-1)).toMatchObject({
    mold: 'Destroyer',
    color: original.color,
    weightG: 168,
    wear: 1,
    notes: '',
  });
});

test('an edit keeps half steps, and can change the bag', async () => {
  const data = playerData();
  const storage = await launch(data);
  await openTab('Collection');
  await fill({ 'Search name or mold': 'volt' });
  await tap(/^Volt/);
  await tap('Edit');
  await tap('Bag, Shelf');
  await pick('Woods');
  await tap('Save');

  expect(control('Woods, Move')).toBeVisible();
  expect(discNamed(await storedData(storage), 'Volt')).toMatchObject({
    turn: -0.5,
    bagId: data.bags[1].id,
  });
});

test('a color comes from a swatch, a word or the picker', async () => {
  const storage = await startDisc({ Name: 'Dyed' });
  await pick('Yellow');
  expect(control('Yellow', 'radio')).toBeChecked();
  await fill({ Color: 'Hot Pink' });
  expect(control('Yellow', 'radio')).not.toBeChecked();
  await tap('Pick any color');
  await tap('Use this color');
  await tap('Save');
  expect((await storedData(storage)).discs[0].color).toBe('#FF69B4');
});
