/** Tokens and card photos go to this address, so a release takes nothing but https. */
export function releaseApiUrl(setting: string | null): string {
  if (!setting || !/^https:\/\/[^\s/?#@]+(\/[^\s?#]*)?$/.test(setting)) {
    throw new Error(
      'Set "apiUrl" in app.json to the https address of the Leadline server.',
    );
  }
  return setting.replace(/\/$/, '');
}
