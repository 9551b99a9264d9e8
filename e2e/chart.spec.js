import AxeBuilder from '@axe-core/playwright';
import {
  collectorData,
  dataWith,
  mold,
  playerData,
} from '../__tests__/support/samples';
import { expect, test } from './support/test';

const dotsOf = player =>
  player.control('Speed against stability', 'group').getByRole('button');
const sheetRows = page =>
  page.getByRole('dialog').getByRole('button', { name: /wear \d+ of 10$/ });

const drivers = settings =>
  dataWith({
    settings,
    bags: ['Tournament'],
    discs: [
      mold('Destroyer', { bag: 'Tournament', name: 'Fresh', color: 'white' }),
      mold('Destroyer', { bag: 'Tournament', name: 'Beaten', wear: 9 }),
      mold('Wraith', { bag: 'Tournament', color: 'black' }),
      ...[4, 2, 7].map(wear => mold('Buzzz', { name: `Buzzz ${wear}`, wear })),
    ],
  });

test('one tap shows the bag as a chart, and a dot opens its disc', async ({
  player,
}) => {
  await player.launch(playerData());
  await player.tap('Chart');
  await expect(dotsOf(player)).toHaveCount(8);
  await player.tap(/^Fuse, yellow, speed 5.*understable midrange$/);
  await expect(player.control('Fuse', 'heading')).toBeVisible();
  await player.tap('Back');
  await player.tap('List');
  await expect(player.rows).toHaveCount(8);
});

test('a gap is filled from the shelf in one tap, which can be undone', async ({
  player,
}) => {
  const gap = player.control('No understable distance driver', 'heading');
  await player.launch(playerData());
  await player.tap('Chart');
  await player.tap(/^Mamba, .*, add to bag/);
  await expect(dotsOf(player)).toHaveCount(9);
  await expect(gap).toBeHidden();
  await player.tap('Undo');
  await expect(gap).toBeVisible();
});

test('a gap offers its least worn discs, and the rest in a sheet', async ({
  page,
  player,
}) => {
  await player.launch(drivers());
  await player.tap('Chart');
  await expect.poll(player.rowNames).toEqual(['Buzzz 2', 'Buzzz 4']);
  await player.tap('All 3 on your shelf');
  await sheetRows(page).last().click();
  await expect(player.control(/^Buzzz 7, .*stable midrange$/)).toBeVisible();
});

test('a keyboard reaches the discs of a stack', async ({ page, player }) => {
  await player.launch(drivers());
  await player.control('Chart').press('Enter');
  await dotsOf(player).first().waitFor();
  await page.keyboard.press('Tab');
  await page.keyboard.press('Tab');
  await expect(
    player.control('2 discs, speed 12, overstable: Beaten, Fresh'),
  ).toBeFocused();
  await page.keyboard.press('Enter');
  await sheetRows(page).last().press('Enter');
  await expect(player.control('Fresh', 'heading')).toBeVisible();
});

test('overlapping discs are compared in one drawing, new or worn', async ({
  player,
}) => {
  await player.launch(drivers());
  await player.tap('Chart');
  await player.tap(
    'Compare 3 similar overstable distance drivers: Wraith, Beaten, Fresh',
  );
  await expect(
    player.control(
      'Flight paths: Wraith finishes left, Beaten finishes left, Fresh finishes left',
      'img',
    ),
  ).toBeVisible();
  await player.pick('Worn, estimated');
  await expect(player.control(/Beaten finishes straight/, 'img')).toBeVisible();
});

test('the Collection charts its filter and search, and offers nothing to add', async ({
  page,
  player,
}) => {
  const search = page.getByLabel('Search name or mold');
  await player.launch(playerData());
  await player.openTab('Collection');
  await player.tap('Type');
  await player.pick('Distance');
  await player.tap('Chart');
  await expect(dotsOf(player)).toHaveCount(2);
  await expect(page.getByText(/^No \w*stable/)).toHaveText([
    'No stable distance driver',
  ]);
  await expect(player.control(/add to bag/)).toHaveCount(0);

  await search.fill('mamba');
  await expect(dotsOf(player)).toHaveCount(1);
  await expect(player.control('Gaps', 'heading')).toBeHidden();
  await search.pressSequentially('xx');
  await expect(search).toHaveValue('mambaxx');
  await player.tap('Clear search and filters');
  await expect(dotsOf(player)).toHaveCount(11);
});

test('3,000 discs are all counted, and a heap is paged and searched', async ({
  page,
  player,
}) => {
  const data = collectorData(3000);
  const owned = data.discs.filter(disc => disc.status !== 'retired');
  await player.launch(data);
  await player.openTab('Collection');
  await player.tap('Chart');
  await dotsOf(player).first().waitFor();
  const counts = await dotsOf(player).evaluateAll(dots =>
    dots.map(dot => dot.ariaLabel.match(/^(\d+) discs,/)?.[1] ?? '1'),
  );
  expect(counts.reduce((sum, count) => sum + Number(count), 0)).toBe(
    owned.length,
  );
  expect(
    await player
      .control('Speed against stability', 'group')
      .getByText(/^\d+$/)
      .allTextContents(),
  ).toEqual(expect.arrayContaining(counts));

  await player.tap(/^\d+ discs, speed 11 to 12, understable/);
  await expect(sheetRows(page)).toHaveCount(6);
  await player.tap('Next page');
  await expect(page.getByText(/^7–12 of \d+$/)).toBeVisible();
  const { name } = owned.findLast(
    disc => /Mamba \d{4}/.test(disc.name) && disc.speed === 11,
  );
  await page.getByRole('dialog').getByLabel('Search name or mold').fill(name);
  await sheetRows(page).click();
  await expect(player.control(name, 'heading')).toBeVisible();
});

for (const theme of ['light', 'dark', 'contrast'])
  test(`the chart and a comparison pass axe in the ${theme} theme`, async ({
    page,
    player,
  }) => {
    const violations = async () =>
      (
        await new AxeBuilder({ page })
          .withTags(['wcag2a', 'wcag2aa', 'wcag21aa', 'wcag22aa'])
          .analyze()
      ).violations;
    await page.setViewportSize({ width: 320, height: 844 });
    await player.launch(drivers({ theme }));
    await player.tap('Chart');
    await player.control('Overlaps', 'heading').waitFor();
    expect(await violations()).toEqual([]);
    await player.tap(/^Compare/);
    await player.pick('Worn, estimated');
    expect(await violations()).toEqual([]);
  });
