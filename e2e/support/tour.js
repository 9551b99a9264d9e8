import { withCourse, withPlan } from '../../__tests__/support/courses';
import {
  contextOn,
  dataWith,
  mold,
  playerData,
} from '../../__tests__/support/samples';
import { writeBackup } from '../../src/domain/backup';
import { addDiscs } from '../../src/domain/discs';
import { WINDS } from '../../src/domain/vocabulary';
import { chooseFile } from './files';
import { storeEntries } from './site';

// One walk through the screens and sheets. Each leg starts from a fresh launch
// of `tourData`, and calls `stop(name)` wherever there is something to see.

/** A player's data, with 40-character names, half steps, twins and a planned course. */
export function tourData(settings) {
  const start = playerData(settings);
  const twin = mold('Destroyer', {
    name: 'Championship Glow Destroyer Tour Series2',
    plastic: 'Swirly Color Glow Halo Star Limited Run2',
    speed: 12.5,
    glide: 5.5,
    turn: -0.5,
    fade: 3.5,
    weightG: 175,
    bagId: start.settings.activeBagId,
  });
  return WINDS.reduce(
    (data, wind) =>
      withPlan(data, 1, wind, {
        disc: 'Putting Aviar',
        note: 'Flat, at the gap',
      }),
    withCourse(addDiscs(start, [twin, twin], contextOn()), {
      name: 'Pennsylvania Conservation Area Long Tees',
    }),
  );
}

const SPREADSHEET =
  'Mold,Condition,Status\nBuzzz,8/10,bag\nTilt,9/10,retired\nHomemade,5/10,shelf';

function guideOf({ page, player, stop }) {
  const visit = async (control, name = control) => {
    await player.tap(control);
    await stop(name);
  };
  return {
    visit,
    async sheet(control, name) {
      await visit(control, name);
      await player.tap('Close');
    },
    offer: (control, name, text) =>
      chooseFile(page, () => player.tap(new RegExp(`^${control}`)), {
        name,
        mimeType: 'text/plain',
        buffer: Buffer.from(text),
      }),
  };
}

const LEGS = {
  async bag({ player, stop, visit, sheet }) {
    await stop('Bag');
    await visit('Add from collection');
    await player.tap('Cancel');
    await player.tap('Select');
    await visit('Select all');
    await sheet('Move');
    await sheet('Delete');
    await player.tap('Cancel');
    await visit(/switch bag$/, 'Bag switcher');
    await visit('Manage bags');
    await player.tap('New bag');
    await visit('Save', 'Bag name, with an error');
    await player.fill({ 'Bag name': 'Winter' });
    await visit('Close', 'Discard typed text');
  },

  async disc({ player, stop, visit, sheet }) {
    await visit(/^Putting Aviar/, 'Disc Detail');
    await visit('Show all 5 plans');
    await player.tap('Back');
    await sheet('Retire');
    await visit('Edit');
    await player.fill({ Speed: '16' });
    await visit('Save', 'Disc Editor, with an error');
    await sheet('Pick any color');
    await visit('Cancel', 'Discard changes');
  },

  async collection({ player, stop, sheet }) {
    await player.openTab('Collection');
    await stop('Collection');
    await sheet('Sort');
    await player.pick('Retired');
    await stop('Retired');
    await player.tap('Add disc');
    await player.fill({ Mold: 'dest' });
    await stop('Mold suggestions');
  },

  async chart({ player, visit, sheet }) {
    await visit('Chart');
    await sheet(/^2 discs/, 'Discs of one dot');
    await sheet(/^Compare/, 'Comparison');
    await player.openTab('Collection');
    await visit('Chart', 'Chart of the collection');
  },

  async courses({ player, stop, visit, sheet }) {
    await player.openTab('Courses');
    await visit('Add course');
    await player.fill({ Name: 'Maple Ridge' });
    await player.tap('Save');
    await stop('Courses');

    await visit(/^Maple Ridge/, 'Course Detail');
    await visit(/^Hole 4/, 'Hole Planner');
    await visit('Choose disc for headwind');
    await visit(/^Zone/, 'Hole Planner, with a plan');
    await player.fill({ Par: '11' });
    await stop('Hole Planner, with an error');
    await player.fill({ Par: '3' });
    await player.tap('Back');
    await sheet('Delete course');
    await player.tap('Edit');
    await player.fill({ Holes: '3' });
    await visit('Save', 'Shorten a course');
  },

  async dice({ player, stop }) {
    await player.openTab('Dice');
    await stop('Dice');
    await player.tap('Roll');
    await player.control('Open disc').click({ trial: true });
    await stop('Dice result');
  },

  async settings({ player, stop, visit, sheet, offer }) {
    await player.openTab('Settings');
    await stop('Settings');
    await sheet(/^Theme/, 'Theme');
    await offer(
      'Import backup',
      'backup.json',
      writeBackup(
        dataWith({ discs: [mold('Zone')] }),
        '2026-06-15T12:00:00.000Z',
      ),
    );
    await player.control('Replace').waitFor();
    await stop('Import backup');
    await player.tap('Close');
    await offer('Import spreadsheet', 'discs.csv', SPREADSHEET);
    await player.control('Columns', 'heading').waitFor();
    await stop('Spreadsheet preview');
    await sheet(/^Condition/, 'Meaning of a column');
    await player.tap('Cancel');
    await visit('About');
    await visit('Open-source licenses');
  },

  async recovery({ page, player, stop, sheet }) {
    const url = page.url();
    await storeEntries(page, url, { discs: '[{' });
    await page.goto(url);
    await player.control('Try again').waitFor();
    await stop('Damaged data');
    await sheet('Start empty');
  },
};

export const LEG_NAMES = Object.keys(LEGS);

export const walk = (leg, tools) => LEGS[leg]({ ...tools, ...guideOf(tools) });

/** The same for a fresh install. */
export async function walkEmpty({ page, player, stop }) {
  for (const tab of await page.getByRole('tab').all()) {
    await tab.click();
    await stop(await tab.getAttribute('aria-label'));
  }
  await player.openTab('Bag');
  await player.tap('Add from collection');
  await stop('Add from collection');
}
