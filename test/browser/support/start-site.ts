import {startBuiltSite} from '../../../dev/built-site';

export default async function startSite() {
  // Unminified, so that a page error's stack names our functions.
  const site = await startBuiltSite({minify: false});
  process.env.LEADLINE_SITE_URL = site.url;
  return site.close;
}
