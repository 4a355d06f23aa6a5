import { describeLettering } from '../../../src/services/lettering/lettering';

test('converts a fit to thousandths of an em, percent and degrees', () => {
  const fitParameters = { letterSpacingEm: -0.0286, widthScale: 0.723, slantDeg: 11.6 };

  expect(describeLettering(fitParameters, false)).toEqual({
    tracking: -30,
    widthPercent: 72,
    slantDeg: 12,
  });
});
