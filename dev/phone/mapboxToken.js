/**
 * A debug build needs no app-settings.json, but shows maps when there is one with a token.
 * Metro lets a file be missing if it is required inside `try`.
 *
 * @returns {string | undefined}
 */
export function mapboxToken() {
  try {
    return require('../../app-settings.json').mapboxToken;
  } catch {
    return undefined;
  }
}
