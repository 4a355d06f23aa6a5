import { describeLettering } from '../../../src/services/lettering/lettering';

test('deviations within the error of the fit read as unmodified text', () => {
  const fitParameters = { letterSpacingEm: -0.006, widthScale: 1.015, slantDeg: -0.7 };

  expect(describeLettering(fitParameters, false)).toEqual({
    tracking: 0,
    widthPercent: 100,
    slantDeg: 0,
  });
});

test('converts a fit to thousandths of an em, percent and degrees', () => {
  const fitParameters = { letterSpacingEm: -0.0286, widthScale: 0.723, slantDeg: 11.6 };

  expect(describeLettering(fitParameters, false)).toEqual({
    tracking: -30,
    widthPercent: 72,
    slantDeg: 12,
  });
});
