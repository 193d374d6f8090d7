import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {static as serveFolder} from 'express';
import {listenOnLoopback} from './loopback';
import {createThrowawayDatabase} from './postgres';
import {createDevApi} from './server';
import {createSite, VITE_CONFIG} from './site';

export interface BuiltSite {
  url: string;
  close(): Promise<void>;
}

/** A production build of the page and the real API, on a port and a database of their own. */
export async function startBuiltSite({
  minify,
}: {
  minify: boolean;
}): Promise<BuiltSite> {
  const folder = await mkdtemp(path.join(tmpdir(), 'leadline-site-'));
  const cleanUps = [() => rm(folder, {recursive: true})];
  async function close(): Promise<void> {
    for (const cleanUp of cleanUps) {
      await cleanUp();
    }
  }

  try {
    const outDir = path.join(folder, 'page');
    const {build} = await import('vite');
    await build({
      configFile: VITE_CONFIG,
      logLevel: 'warn',
      build: {outDir, emptyOutDir: true, minify},
    });

    const database = await createThrowawayDatabase();
    cleanUps.unshift(database.drop);
    const api = await createDevApi({
      databaseUrl: database.url,
      photoDirectory: path.join(folder, 'photos'),
    });
    cleanUps.unshift(api.close);
    const server = await listenOnLoopback(
      createSite(api).use(serveFolder(outDir)),
    );
    cleanUps.unshift(server.close);
    return {url: server.url, close};
  } catch (error) {
    await close();
    throw error;
  }
}
