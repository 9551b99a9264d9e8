import AxeBuilder from '@axe-core/playwright';
import { dataWith } from '../__tests__/support/samples';
import { expect, test } from './support/test';
import { LEG_NAMES, tourData, walk, walkEmpty } from './support/tour';

const SETTLE_MS = 300;

const auditOf = page => async place => {
  // Colors are judged once nothing is sliding or fading.
  await page.waitForTimeout(SETTLE_MS);
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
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
      await player.launch(tourData({ theme }));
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
