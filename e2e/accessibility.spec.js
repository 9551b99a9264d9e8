import AxeBuilder from '@axe-core/playwright';
import { dataWith, playerData } from '../__tests__/support/samples';
import { expect, test } from './support/test';
import { LEG_NAMES, walk, walkEmpty } from './support/tour';

const SETTLE_MS = 300;
// This rule wants all of a button's text in its name, word for word. A row is named
// by a sentence instead, which says "speed 12, glide 5" for the tiles 12 and 5.
const NAME_REPEATS_TEXT = 'label-content-name-mismatch';

const auditOf = page => async place => {
  // Colors are judged once nothing is sliding or fading.
  await page.waitForTimeout(SETTLE_MS);
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .disableRules([NAME_REPEATS_TEXT])
    .analyze();
  const found = violations.map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
  expect.soft(found, place).toEqual([]);
};

for (const theme of ['light', 'dark', 'contrast']) {
  for (const leg of LEG_NAMES) {
    test(`axe finds nothing in the ${theme} theme: ${leg}`, async ({
      page,
      player,
    }) => {
      await player.launch(playerData({ theme }));
      await walk(leg, { page, player, stop: auditOf(page) });
    });
  }

  test(`axe finds nothing in the ${theme} theme: a fresh install`, async ({
    page,
    player,
  }) => {
    await player.launch(dataWith({ settings: { theme } }));
    await walkEmpty({ page, player, stop: auditOf(page) });
  });
}

const MOST_TABS = 80;

/** Reaches a control with the Tab key alone, and presses `key` on it. */
const keysOf =
  (page, player) =>
  async (name, role, key = 'Enter') => {
    const control = player.control(name, role);
    await control.waitFor();
    const hasFocus = () =>
      control.evaluate(element => element === document.activeElement);
    for (let tabs = 0; tabs < MOST_TABS && !(await hasFocus()); tabs += 1)
      await page.keyboard.press('Tab');
    await expect(control).toBeFocused();
    await page.keyboard.press(key);
  };

test('by keyboard alone, a disc is added, worn, retired and restored', async ({
  page,
  player,
}) => {
  const press = keysOf(page, player);
  await player.launch();
  await press('Add disc');
  await expect(player.field('Mold')).toBeFocused();
  await page.keyboard.type('dest');
  await press(/^Destroyer/);
  await press('Save');
  await press(/^Destroyer.*wear 1 of 10$/);
  await press('Increase wear', 'button', 'Space');
  await press('Retire');
  await press('Lost', 'radio', 'Space');
  await expect(player.control('Lost', 'radio')).toBeChecked();
  await press('Retire');
  await expect(page.getByText('Your bag is empty')).toBeVisible();
  await press('Collection', 'tab');
  await press('Retired', 'radio');
  await press(/^Destroyer/);
  await press('Restore');
  await press('Discs', 'radio');
  await expect(player.rows).toHaveAccessibleName(/Shelf.*wear 2 of 10$/);
});

test('by keyboard alone, discs are selected and moved', async ({
  page,
  player,
}) => {
  const press = keysOf(page, player);
  await player.launch(playerData());
  await press('Select');
  await press(/^Zone/, 'button', 'Space');
  await press(/^Fuse/);
  await press('Move');
  await press('Woods', 'radio');
  await expect(player.rows).toHaveCount(6);
});

test('a sheet takes focus, keeps it from the screen beneath, and gives it back', async ({
  page,
  player,
}) => {
  const press = keysOf(page, player);
  const sheet = player.control('Active bag', 'dialog');
  await player.launch(playerData());
  for (const close of [
    () => page.keyboard.press('Escape'),
    () => press('Close'),
  ]) {
    await press('Tournament, switch bag');
    await expect(sheet.getByRole('heading')).toBeFocused();
    for (let tabs = 0; tabs < 8; tabs += 1) {
      await page.keyboard.press('Tab');
      await expect(
        page.locator('#root :focus:not([role=dialog] *)'),
      ).toHaveCount(0);
    }
    await close();
    await expect(sheet).toBeHidden();
    await expect(player.control('Tournament, switch bag')).toBeFocused();
  }
});
