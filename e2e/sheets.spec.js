import { playerData } from '../__tests__/support/samples';
import { fingerOf, mouseOf, pointIn } from './support/gestures';
import { expect, test } from './support/test';

test.use({ hasTouch: true });

for (const [name, handOf] of Object.entries({
  mouse: mouseOf,
  finger: fingerOf,
})) {
  test(`a ${name} pulls a sheet shut, and the next one opens in its place`, async ({
    page,
    player,
  }) => {
    await player.launch(playerData());
    const hand = await handOf(page);
    const title = player.control('Active bag', 'heading');
    await player.tap(/switch bag$/);
    const start = await pointIn(title);
    await hand.drag(start, { below: 140 });
    await expect(title).toBeHidden();

    await player.tap(/switch bag$/);
    await expect.poll(() => pointIn(title)).toEqual(start);
    await player.pick(/^Woods/);
    await expect(player.rows).toHaveCount(1);
  });
}

test('a tap beside a sheet closes it, unless that would lose typed text', async ({
  page,
  player,
}) => {
  const tapBeside = () => page.mouse.click(195, 20);
  await player.launch(playerData());
  await player.tap(/^Zone/);
  await player.tap('Retire');
  await tapBeside();
  await expect(page.getByRole('dialog')).toBeHidden();

  await player.tap('Retire');
  await player.fill({ Note: 'In the pond' });
  await tapBeside();
  await player.tap('Keep editing');
  await expect(player.field('Note')).toHaveValue('In the pond');
  await tapBeside();
  await player.tap('Discard');
  await expect(page.getByRole('dialog')).toBeHidden();
});
