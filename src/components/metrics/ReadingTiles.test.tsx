import { screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { renderWithServices } from '@testing/renderScreen';
import { addMember, addScaleReading, createTestContext } from '@testing/testContext';

import { ReadingTiles } from './ReadingTiles';
import { Grid } from '../ui/Grid';

it.each([
  [1, 3],
  [1.5, 2],
  [2, 1],
])('at fontScale=%s lays the tiles out in %s columns', async (fontScale, columnCount) => {
  Dimensions.set({ window: { ...Dimensions.get('window'), fontScale } });
  const context = await createTestContext();
  const reading = await addScaleReading(context, await addMember(context));
  await renderWithServices(
    context,
    <ReadingTiles values={reading} profile={null} recentWeights={[]} missingValueText="" />,
  );
  await screen.findByText('kcal');
  expect(screen.UNSAFE_getByType(Grid).props.columnCount).toBe(columnCount);
});
