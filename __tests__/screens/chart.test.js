import { screen } from '@testing-library/react-native';
import { control, launch, tap } from '../support/app';
import { discNamed, playerData } from '../support/samples';
import { storedData } from '../support/store';

test('the chart fills a gap from the shelf, and a dot opens its disc', async () => {
  const data = playerData();
  const storage = await launch(data);
  await tap('Chart');
  expect(screen.getByText('No understable distance driver')).toBeVisible();

  await tap(/^Mamba, .*, add to bag/);
  expect(screen.queryByText('No understable distance driver')).toBeNull();
  expect(discNamed(await storedData(storage), 'Mamba').bagId).toBe(
    data.settings.activeBagId,
  );

  await tap(
    'Mamba, teal, speed 11, glide 6, turn −5, fade 1, understable distance driver',
  );
  expect(control('Mamba', 'heading')).toBeVisible();
});
