type NamePatterns = readonly (readonly [name: string, pattern: RegExp])[];

// The first match wins: Edge's user agent also names Chrome, and Chrome's also names Safari.
const BROWSERS: NamePatterns = [
  ['Edge', /Edg/],
  ['Opera', /OPR/],
  ['Samsung Internet', /SamsungBrowser/],
  ['Silk', /Silk/],
  ['Firefox', /Firefox|FxiOS/],
  ['Chrome', /Chrome|CriOS/],
  ['Safari', /Safari/],
];

const SYSTEMS: NamePatterns = [
  ['iPad', /iPad/],
  ['iPhone', /iPhone/],
  ['Android', /Android/],
  ['ChromeOS', /CrOS/],
  ['Windows', /Windows/],
  ['Mac', /Macintosh/],
  ['Linux', /Linux/],
];

function findName(patterns: NamePatterns): string | undefined {
  return patterns.find(([, pattern]) => pattern.test(navigator.userAgent))?.[0];
}

function getSystemName(): string | undefined {
  const systemName = findName(SYSTEMS);
  // Safari on an iPad sends a Mac's user agent.
  return systemName === 'Mac' && navigator.maxTouchPoints > 1 ? 'iPad' : systemName;
}

/** Returns a label that needs no translation, such as "Safari (iPad)". */
export function getBrowserName(): string {
  const browserName = findName(BROWSERS) ?? 'Web';
  const systemName = getSystemName();
  return systemName ? `${browserName} (${systemName})` : browserName;
}
