import {randomBytes} from 'node:crypto';
import {readFile} from 'node:fs/promises';
import {
  type Download,
  expect,
  type FileChooser,
  type Locator,
  type Page,
} from '@playwright/test';
import {API_PATH} from '../../../dev/addresses';
import type {DeviceState} from '../../../dev/browser/device';
import {createDevClient, type DevClient} from '../../../dev/dev-client';
import type {Edit} from '../../../models/sync/edits';
import {countUnsentPhotos} from '../../../services/photos/upload-queue';
import type {SqlValue} from '../../../services/ports';
import {storageOf} from '../../../services/session/account-storage';
import {readBookmark} from '../../../services/sync/bookmark';
import {SAFE_AREA_INSETS} from './chromium';

/** A control to press, or steps to take. */
type Trigger = Locator | (() => Promise<unknown>);

const SYNC_WAIT = {timeout: 30_000, intervals: [50]};

function pull(trigger: Trigger): Promise<unknown> {
  return typeof trigger === 'function' ? trigger() : trigger.click();
}

function newEmail(): string {
  return `diver-${randomBytes(4).toString('hex')}@example.com`;
}

/** One diver's phone: the app in a browser context of its own. */
export class Phone {
  private readonly dev: DevClient;

  constructor(
    readonly page: Page,
    private readonly siteUrl: string,
    readonly email: string = newEmail(),
  ) {
    this.dev = createDevClient(siteUrl);
  }

  async launch() {
    const session = await this.page.context().newCDPSession(this.page);
    await session.send('Emulation.setSafeAreaInsetsOverride', {
      insets: SAFE_AREA_INSETS,
    });
    await this.page.goto(this.siteUrl);
    return this;
  }

  /** Writes to the account on the server. A phone that is signed in gets it with `sync()`. */
  seed(edits: readonly Edit[]) {
    return this.dev.seed(this.email, edits);
  }

  latestCode() {
    return this.dev.latestCode(this.email);
  }

  ageFreeDay() {
    return this.dev.ageFreeDay(this.email);
  }

  /** Goes through the sign-in screens, in whatever language they are. */
  async signIn() {
    const field = this.page.getByRole('textbox');
    await field.fill(this.email);
    await field.press('Enter');
    const codeField = this.page.locator('[autocomplete="one-time-code"]');
    await codeField.waitFor();
    await codeField.fill(await this.latestCode());
    await this.page.getByRole('tab').first().waitFor({timeout: 60_000});
  }

  /** Signs in to this phone's own copy of the demo account. */
  async signInAsDemo() {
    await this.dev.seedDemo(this.email);
    await this.signIn();
  }

  openTab(name: string) {
    return this.page.getByRole('tab', {name}).click();
  }

  private controls() {
    return this.page.waitForFunction(() => window.leadline);
  }

  /** The side panel's switches, and the reminders that are scheduled. */
  async device() {
    return (await this.controls()).evaluate(({device}) => device.read());
  }

  async set(switches: Partial<DeviceState>) {
    await (
      await this.controls()
    ).evaluate(({device}, changes) => device.change(changes), switches);
  }

  setAirplaneMode(on: boolean) {
    return this.set({airplaneMode: on});
  }

  async pickFiles(
    trigger: Trigger,
    files: Parameters<FileChooser['setFiles']>[0],
  ) {
    const [chooser] = await Promise.all([
      this.page.waitForEvent('filechooser'),
      pull(trigger),
    ]);
    await chooser.setFiles(files);
  }

  /** The files that the trigger sends to the share sheet, by name. */
  async sharedFiles(trigger: Trigger) {
    const downloads: Download[] = [];
    const collect = (download: Download) => downloads.push(download);
    this.page.on('download', collect);
    await Promise.all([this.page.waitForEvent('download'), pull(trigger)]);
    const {lastShared} = await this.device();
    await expect.poll(() => downloads.length).toBe(lastShared.length);
    this.page.off('download', collect);

    const files = await Promise.all(
      downloads.map(async download => {
        const bytes = await readFile(await download.path());
        return {
          name: download.suggestedFilename(),
          bytes,
          text: bytes.toString(),
        };
      }),
    );
    return files.sort((a, b) => a.name.localeCompare(b.name));
  }

  /** Reads the signed-in account's database on this phone. */
  async query<Row>(sql: string, params: readonly SqlValue[] = []) {
    const driver = await this.page.waitForFunction(
      name => window.leadline?.openDatabases.get(name),
      storageOf(this.email).databaseName,
    );
    const rows = await driver.evaluate(
      (db, statement) => db?.query(statement.sql, statement.params),
      {sql, params},
    );
    return rows as Row[];
  }

  /** Waits until the server has every record and photo of this phone. */
  async untilSynced() {
    await expect
      .poll(
        async () => ({
          records: await this.query('SELECT * FROM outbox LIMIT 5'),
          photos: await countUnsentPhotos(this),
        }),
        SYNC_WAIT,
      )
      .toEqual({records: [], photos: 0});
  }

  /** Reconnects, which starts a sync, and waits for its end. */
  async sync() {
    const lastSyncedAt = async () => (await readBookmark(this)).lastSyncedAt;
    await this.setAirplaneMode(true);
    const before = await lastSyncedAt();
    const [request] = await Promise.all([
      this.page.waitForRequest(`**${API_PATH}/sync`),
      this.setAirplaneMode(false),
    ]);
    await request.response();
    await expect.poll(lastSyncedAt, SYNC_WAIT).not.toBe(before);
    await this.untilSynced();
  }
}
