import { dataWith, mold } from '../../__tests__/support/samples';
import { writeBackup } from '../../src/domain/backup';
import { chooseFile } from './files';

// One walk through the screens and sheets. Each leg starts from a fresh launch
// of data with discs in two bags, and calls `stop(name)` wherever there is something to see.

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
  },

  async disc({ player, stop, visit, sheet }) {
    await player.rows.first().click();
    await stop('Disc Detail');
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

  async chart({ player, visit }) {
    await visit('Chart');
    await player.openTab('Collection');
    await visit('Chart', 'Chart of the collection');
  },

  async courses({ player, stop, visit }) {
    await player.openTab('Courses');
    await visit('Add course');
    await player.fill({ Name: 'Maple Ridge' });
    await player.tap('Save');
    await stop('Courses');

    await visit(/^Maple Ridge/, 'Course Detail');
    await visit(/^Hole 4/, 'Hole Planner');
    await visit('Choose disc for headwind');
    await visit(/^Firebird/, 'Hole Planner, with a plan');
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
    await player.tap('Cancel');
    await visit('About');
    await visit('Open-source licenses');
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
