import fc from 'fast-check';
import { coordinatesText, readCoordinates, taskForm } from './projects.ts';

test.each([
  '-6.37, 106.902',
  ' -6.37 106.902 ',
  '(-6,3700000, 106,9020000)',
  '−6.37;106.902',
  '-6,37,106,902',
])('"%s" is read as coordinates', (typed) =>
  expect(readCoordinates(typed)).toEqual({ lat: -6.37, lng: 106.902 }),
);

test.each(['', '-6,37', '-6.37, 106', '106.902, -6.37', '-6.37, 206.9', 'Cibubur'])(
  '"%s" is not',
  (typed) => expect(readCoordinates(typed)).toBeNull(),
);

test('coordinates are read back as they are written', () => {
  const degrees = (most) => fc.integer({ min: -most * 1e6, max: most * 1e6 }).map((n) => n / 1e6);
  fc.assert(
    fc.property(degrees(85), degrees(180), (lat, lng) => {
      expect(readCoordinates(coordinatesText({ lat, lng }))).toEqual({ lat, lng });
    }),
  );
});

test.each([
  ['', 1],
  [' 25 ', 25],
  ['1000', 1000],
  ['0', undefined],
  ['1001', undefined],
  ['2,5', undefined],
])('a weight of "%s" is %s', (weight, expected) => {
  const { data } = taskForm.safeParse({ title: 'Cor', assigneeId: '', dueDate: '', weight });
  expect(data?.weight).toBe(expected);
});
