const WIDTH_PERCENTS_BY_NAME: Partial<Record<string, number>> = {
  SuperCondensed: 25,
  UltraCondensed: 50,
  ExtraCondensed: 62.5,
  Condensed: 75,
  SemiCondensed: 87.5,
  SemiExpanded: 112.5,
  Expanded: 125,
  ExtraExpanded: 150,
  UltraExpanded: 200,
};

/** A variable font's position on the axes other than weight. Undefined is the normal position. */
export interface StyleAxes {
  widthPercent?: number;
  opticalSizePt?: number;
  /** Positive values lean to the right. */
  slantDeg?: number;
}

/** The catalog starts a style's name with its axis: "Condensed", "72pt" or "Slanted 12°". */
export function parseStyleAxes(styleName: string): StyleAxes {
  const [firstWord = ''] = styleName.split(' ');
  return {
    widthPercent: WIDTH_PERCENTS_BY_NAME[firstWord],
    opticalSizePt: parseNumber(/^([\d.]+)pt\b/, styleName),
    slantDeg: parseNumber(/^Slanted ([\d.]+)°/, styleName),
  };
}

function parseNumber(pattern: RegExp, text: string): number | undefined {
  const digits = pattern.exec(text)?.[1];
  return digits === undefined ? undefined : Number(digits);
}
