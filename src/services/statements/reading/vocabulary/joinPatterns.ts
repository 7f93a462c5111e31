/** Builds one expression that matches when any of `sources` does. */
export function joinPatterns(...sources: RegExp[]): RegExp {
  return new RegExp(sources.map(pattern => pattern.source).join('|'));
}

/** Like `joinPatterns`, but a source must match the whole text. */
export function joinExactPatterns(...sources: RegExp[]): RegExp {
  return new RegExp(`^(?:${joinPatterns(...sources).source})$`);
}
