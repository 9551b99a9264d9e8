import { readFile } from 'node:fs/promises';
import AxeBuilder from '@axe-core/playwright';
import { playerData } from '../__tests__/support/samples';
import { playerOf } from './support/player';
import {
  exportedFile,
  openFileDialog,
  untidyList,
} from './support/spreadsheets';
import { expect, test } from './support/test';

const sample = name => `__tests__/fixtures/spreadsheets/${name}`;

async function preview(page, player, file) {
  await player.openTab('Settings');
  await (await openFileDialog(page, player)).setFiles(file);
}

test('a list of molds comes in, with numbers for the unknown one', async ({
  page,
  player,
}) => {
  await player.launch();
  await preview(page, player, sample('molds-only.csv'));
  await expect(player.control('Import 4 discs')).toBeVisible();
  await player.tap(/^Garage Plastics Prototype 9, Row 6/);
  await player.fill({ Speed: '9', Glide: '5', Turn: '-1', Fade: '2' });
  await player.tap('Use these numbers');
  await player.tap('Import 5 discs');
  await expect(page.getByText('5 discs imported').first()).toBeVisible();

  await page.reload();
  await expect.poll(player.rowNames).toEqual(['Buzzz']);
  await preview(page, player, sample('molds-only.csv'));
  await expect(page.getByText(/already imported this file/)).toBeVisible();
});

test('an import is taken back with one tap', async ({ page, player }) => {
  await player.launch();
  await preview(page, player, sample('european-excel.csv'));
  await expect(page.getByText('Row 6: 168,2 became 168')).toBeVisible();
  await player.tap('Import 2 discs');
  await player.tap('Undo');
  await player.openTab('Collection');
  await expect(page.getByText(/^No discs yet\. Add/)).toBeVisible();
});

test('a file that is not UTF-8 says how to save it', async ({
  page,
  player,
}) => {
  await player.launch();
  await preview(page, player, sample('windows-1252.csv'));
  await expect(page.getByText(/Save As › CSV UTF-8/)).toBeVisible();
});

test('an export comes back the same in a new profile', async ({
  browser,
  page,
  player,
  site,
}) => {
  const data = playerData();
  await player.launch(data);
  await player.openTab('Settings');
  const first = await (await exportedFile(page, player)).path();

  const newPage = await browser.newPage();
  const newPlayer = playerOf(newPage, site.url);
  await newPlayer.launch();
  await preview(newPage, newPlayer, first);
  await newPlayer.tap(`Import ${data.discs.length} discs`);
  const second = await (await exportedFile(newPage, newPlayer)).path();
  expect(await readFile(second, 'utf8')).toBe(await readFile(first, 'utf8'));
  await newPage.close();
});

test('3,000 rows with 300 problems fit a few screens', async ({
  page,
  player,
}) => {
  await player.launch();
  await preview(page, player, untidyList(3000));
  await expect(page.getByText(/300 rows are left out/)).toBeVisible();
  const lastColumn = await player.control(/^Notes, Notes/).boundingBox();
  expect(lastColumn.y).toBeLessThan(page.viewportSize().height * 3);
  expect(
    (await new AxeBuilder({ page }).withTags(['wcag2a', 'wcag2aa']).analyze())
      .violations,
  ).toEqual([]);

  await player.control('Show 50 more of 147').last().click();
  await expect(page.getByText('Row 1045', { exact: true })).toBeAttached();
  await player.tap('Import 2,700 discs');
  await expect(page.getByText('2,700 discs imported').first()).toBeVisible();
});
