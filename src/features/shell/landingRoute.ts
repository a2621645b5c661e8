let landingHref: string | null = null;

/** Opens `href` above Home when the open library next changes. */
export function setLandingHref(href: string): void {
  landingHref = href;
}

/** Returns the route once, and `null` after that. */
export function takeLandingHref(): string | null {
  const href = landingHref;
  landingHref = null;
  return href;
}
