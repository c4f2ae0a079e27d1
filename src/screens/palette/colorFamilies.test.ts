import { ORIENTATIONS } from '../../data/deck';
import { getLightness } from '../../theme/luckyColor';
import { listFamilySections } from './colorFamilies';

it('lists each of the 156 colours once', () => {
  const hexes = listFamilySections().flatMap(section =>
    section.orientations.map(orientation => orientation.luckyColorHex),
  );

  expect(hexes.sort()).toEqual(ORIENTATIONS.map(orientation => orientation.luckyColorHex).sort());
});

it.each(listFamilySections())('orders $title from light to dark', ({ orientations }) => {
  const lightnessValues = orientations.map(orientation => getLightness(orientation.luckyColorHex));

  expect(lightnessValues).toEqual([...lightnessValues].sort((first, second) => second - first));
});
