import { listFakeFonts } from '../../../dev/fakeSearch/fakeCatalog';
import { formatScore, isExactMatch } from '../../../src/services/search/fontMatch';

test.each([
  { score: 0.85, isExact: true, percentage: '85%' },
  { score: 0.8499, isExact: false, percentage: '84%' },
  { score: 0.57, isExact: false, percentage: '57%' },
])('a score of $score reads $percentage, exact: $isExact', ({ score, isExact, percentage }) => {
  expect(isExactMatch({ ...listFakeFonts('all')[0]!, score })).toBe(isExact);
  expect(formatScore(score)).toBe(percentage);
});
