import { screen } from '@testing-library/react-native';
import { control, launch, pick, tap } from '../support/app';
import { swipe } from '../support/phone';
import { playerData } from '../support/samples';

const [LEFT, RIGHT] = [-60, 60];
const offersOfMove = () => screen.queryAllByRole('button', { name: 'Move' });

beforeEach(() => launch(playerData()));

test('a swipe to the left offers the commands of that row alone', async () => {
  await swipe(control(/^Fuse/), LEFT);
  await swipe(control(/^Zone/), LEFT);
  expect(offersOfMove()).toHaveLength(1);
  await tap('Move');
  await pick('Shelf');
  expect(
    screen.getByText('Zone moved from Tournament to the shelf'),
  ).toBeVisible();
  expect(offersOfMove()).toEqual([]);
});

test('a swipe back puts the commands away', async () => {
  await swipe(control(/^Zone/), LEFT);
  expect(offersOfMove()).toHaveLength(1);
  await swipe(control(/^Zone/), RIGHT);
  expect(offersOfMove()).toEqual([]);
});

test('a swipe on a title does not reopen the row that was touched last', async () => {
  await swipe(control(/^Zone/), RIGHT);
  await swipe(control('Midranges', 'heading'), LEFT);
  expect(offersOfMove()).toEqual([]);
});
