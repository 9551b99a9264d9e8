import AxeBuilder from '@axe-core/playwright';
import { shaking, streamOf } from '../__tests__/support/motions';
import {
  dataWith,
  mold,
  playerData,
  seededRandom,
} from '../__tests__/support/samples';
import { expect, test } from './support/test';

const FIVE = ['Aviar', 'Zone', 'Buzzz', 'Teebird', 'Destroyer'];
const fiveInBag = dataWith({
  bags: ['Tournament'],
  discs: [
    ...FIVE.map(name => mold(name, { bag: 'Tournament' })),
    mold('Mamba'),
    mold('Wraith', { retiredReason: 'lost' }),
  ],
});

test.beforeEach(({ page }) =>
  page.addInitScript(`Math.random = (${seededRandom})(9)`),
);

const dieOf = page => page.getByRole('img', { name: /^Die/ });
const cardOf = page =>
  page.getByRole('status').getByRole('button', { name: /wear \d+ of 10$/ });
const chosenName = async page =>
  (await cardOf(page).getAttribute('aria-label')).split(',')[0];
/** The orange ink is the last path, and moves whenever the die does. */
const inkOf = page => dieOf(page).locator('path').last();
const drawing = page =>
  dieOf(page).evaluate(die =>
    [...die.querySelectorAll('path')].map(path => path.getAttribute('d')),
  );

/** Counts the pips as drawn: those of the top face are the only round ones. */
async function pipsOnTop(page) {
  const pips = (await drawing(page)).slice(-2).join('').split('M').slice(1);
  return pips.filter(pip => {
    const [x0, y0, , , , , x1, y1, , , , , x2, y2, , , , , x3, y3] =
      pip.match(/-?\d+/g);
    const [across, along] = [
      [x0 - x2, y0 - y2],
      [x1 - x3, y1 - y3],
    ];
    const area = across[1] * along[0] - across[0] * along[1];
    const longest = Math.max(Math.hypot(...across), Math.hypot(...along));
    return area / longest ** 2 > 0.95;
  }).length;
}

async function openDice(player, data) {
  await player.launch(data);
  await player.openTab('Dice');
}

test('check 8: an empty pool says so, and Roll is disabled', async ({
  page,
  player,
}) => {
  await openDice(
    player,
    dataWith({ bags: ['Tournament'], discs: [mold('Aviar')] }),
  );
  await expect(page.getByText('No discs in this pool')).toBeVisible();
  await expect(player.control('Roll')).toBeDisabled();

  await player.pick('Collection');
  await expect(player.control('Roll')).toBeEnabled();
  await page.reload();
  await player.openTab('Dice');
  await expect(player.control('Collection', 'radio')).toBeChecked();
});

test('check 9: 50 rolls give every disc of the bag and no other, each with its pips on top', async ({
  page,
  player,
}) => {
  test.setTimeout(240000);
  await openDice(player, fiveInBag);
  const seen = new Set();
  for (let roll = 0; roll < 50; roll += 1) {
    await player.tap(roll ? 'Roll again' : 'Roll');
    const name = await chosenName(page);
    expect(await pipsOnTop(page)).toBe(FIVE.indexOf(name) + 1);
    seen.add(name);
  }
  expect(seen).toEqual(new Set(FIVE));
});

test('a flick carries the die its way and throws it, and the card opens the disc', async ({
  page,
  player,
}) => {
  await openDice(player, playerData());
  const before = await inkOf(page).boundingBox();
  await page.mouse.move(before.x, before.y);
  await page.mouse.down();
  await page.mouse.move(before.x + 120, before.y, { steps: 6 });
  await expect
    .poll(async () => (await inkOf(page).boundingBox()).x)
    .toBeGreaterThan(before.x + 30);
  await page.mouse.up();

  const name = await chosenName(page);
  const { violations } = await new AxeBuilder({ page })
    .withTags(['wcag2a', 'wcag2aa'])
    .analyze();
  expect(violations).toEqual([]);
  await player.tap('Open disc');
  await expect(player.control(name, 'heading')).toBeVisible();
});

test('a shake rolls only while Dice is in front', async ({ page, player }) => {
  const shake = () =>
    page.evaluate(
      readings =>
        readings.forEach(({ time, reading: [x, y, z] }) => {
          const event = new DeviceMotionEvent('devicemotion', {
            accelerationIncludingGravity: { x, y, z },
          });
          window.dispatchEvent(
            Object.defineProperty(event, 'timeStamp', { value: time }),
          );
        }),
      streamOf(shaking(4, 25), { rate: 50, gravity: () => [0, 0, 9.81] }),
    );
  await openDice(player, fiveInBag);
  await player.openTab('Bag');
  await shake();
  await page.waitForTimeout(2600);
  await player.openTab('Dice');
  await expect(player.control('Roll')).toBeVisible();

  await shake();
  expect(FIVE).toContain(await chosenName(page));
});

test('reduced motion, turned on while Dice is open, sets the die down with no tumble', async ({
  page,
  player,
}) => {
  await openDice(player, fiveInBag);
  await expect(dieOf(page)).toBeVisible();
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await page.waitForTimeout(300);
  await inkOf(page).evaluate(ink => {
    window.drawn = new Set();
    new MutationObserver(() => window.drawn.add(ink.getAttribute('d'))).observe(
      ink,
      { attributes: true },
    );
  });
  await player.tap('Roll');
  const name = await chosenName(page);
  expect(await pipsOnTop(page)).toBe(FIVE.indexOf(name) + 1);
  expect(await page.evaluate(() => window.drawn.size)).toBeLessThanOrEqual(2);
});
