const LOCATION_LINK_PATTERN = /^studshelf:\/\/location\/([\w-]{1,64})\/?$/i;

/** The link holds only the ID, so that a printed label stays valid after a rename, a move or a restore. */
export function createLocationLink(locationId: string): string {
  return `studshelf://location/${locationId}`;
}

/** Returns the location ID in a scanned code or a deep link, or null when `code` is not a location link. */
export function parseLocationLink(code: string): string | null {
  return LOCATION_LINK_PATTERN.exec(code.trim())?.[1] ?? null;
}
