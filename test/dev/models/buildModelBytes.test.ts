import { buildModelBytes } from '../../../dev/models/buildModelBytes';
import { splitScript } from '../../../dev/models/scripts';

it('builds equal bytes from equal options', () => {
  expect(buildModelBytes().equals(buildModelBytes())).toBe(true);
});

it('builds different bytes from another seed', () => {
  expect(buildModelBytes().equals(buildModelBytes({ seed: 2 }))).toBe(false);
});

it('joins a repeated word of a script to the next', () => {
  expect(splitScript('to be to go')).toEqual(['▁to', '▁be', '▁to▁go']);
});
