/** Functions said straight before their argument: "sine x". */
export const FUNCTIONS: Record<string, string> = {
  sin: 'sine',
  cos: 'cos',
  tan: 'tan',
  sec: 'sec',
  cosec: 'cosec',
  csc: 'cosec',
  cot: 'cot',
  sinh: 'hyperbolic sine',
  cosh: 'hyperbolic cos',
  tanh: 'hyperbolic tan',
  sech: 'hyperbolic sec',
  cosech: 'hyperbolic cosec',
  coth: 'hyperbolic cot',
  arcsin: 'arc sine',
  arccos: 'arc cos',
  arctan: 'arc tan',
  arsinh: 'inverse hyperbolic sine',
  arcosh: 'inverse hyperbolic cos',
  artanh: 'inverse hyperbolic tan',
  log: 'log',
  lg: 'log',
  cis: 'cis',
};

/** Functions that always take "of". */
export const NOUN_FUNCTIONS: Record<string, string> = {
  ln: 'the natural log',
  exp: 'the exponential',
  det: 'the determinant',
  adj: 'the adjugate',
  tr: 'the trace',
  arg: 'the argument',
  Arg: 'the principal argument',
  Re: 'the real part',
  Im: 'the imaginary part',
  Var: 'the variance',
  Cov: 'the covariance',
  max: 'the maximum',
  min: 'the minimum',
  deg: 'the degree',
  gcd: 'the greatest common divisor',
  hcf: 'the highest common factor',
  lcm: 'the lowest common multiple',
  lim: 'the limit',
};

const GREEK_NAMES =
  'alpha beta gamma delta epsilon zeta eta theta iota kappa lambda mu nu xi omicron pi rho sigma sigma tau upsilon phi chi psi omega';
const SMALL_ALPHA = 0x3b1;

/** Small letters, by their order in Unicode, then TeX's variant forms. */
export const GREEK: Record<string, string> = {
  ...Object.fromEntries(
    GREEK_NAMES.split(' ').map((name, at) => [String.fromCodePoint(SMALL_ALPHA + at), name])
  ),
  ϵ: 'epsilon',
  ϑ: 'theta',
  ϕ: 'phi',
  ϱ: 'rho',
};

/** In the singular. */
export const UNITS: Record<string, string> = {
  mm: 'millimetre',
  cm: 'centimetre',
  m: 'metre',
  km: 'kilometre',
  mg: 'milligram',
  g: 'gram',
  kg: 'kilogram',
  ml: 'millilitre',
  mL: 'millilitre',
  cl: 'centilitre',
  l: 'litre',
  L: 'litre',
  s: 'second',
  min: 'minute',
  h: 'hour',
  N: 'newton',
  J: 'joule',
  W: 'watt',
  kW: 'kilowatt',
  Pa: 'pascal',
  rad: 'radian',
  ha: 'hectare',
  lb: 'pound',
  oz: 'ounce',
};
