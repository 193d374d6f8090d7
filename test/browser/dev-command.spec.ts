import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {createThrowawayDatabase} from '../../dev/postgres';
import {expect, test} from './support/fixtures';

function runDev(settings: Record<string, string>) {
  // In a process group of its own, which gets Ctrl+C as from a terminal.
  const child = spawn('npm', ['run', '--silent', 'dev'], {
    env: {...process.env, PORT: '0', FORCE_COLOR: '0', ...settings},
    detached: true,
  });
  const run = {
    output: '',
    closed: once(child, 'close'),
    interrupt: () => child.exitCode ?? process.kill(-child.pid, 'SIGINT'),
  };
  for (const stream of [child.stdout, child.stderr]) {
    stream.on('data', text => (run.output += text));
  }
  return run;
}

test('npm run dev signs in with the inbox’s code, opens the demo and stops', async ({
  page,
}, info) => {
  test.slow();
  const database = await createThrowawayDatabase();
  const dev = runDev({
    DATABASE_URL: database.url,
    PHOTO_DIR: info.outputPath('photos'),
  });
  try {
    const address = /http:\/\/localhost:\d+/;
    await expect.poll(() => dev.output, {timeout: 60_000}).toMatch(address);
    await page.setViewportSize({width: 1280, height: 900});
    await page.goto(dev.output.match(address)[0]);
    const app = page.frameLocator('iframe');

    await app
      .getByRole('textbox', {name: 'Email'})
      .fill('new@example.com', {timeout: 60_000});
    await app.getByRole('button', {name: 'Send code'}).click();
    const code = await page
      .getByRole('region', {name: 'Inbox'})
      .getByRole('button')
      .innerText();
    await app.getByRole('textbox', {name: 'Code'}).fill(code);
    await expect(app.getByRole('tab', {name: 'Log'})).toBeVisible();
    expect(dev.output).toContain(`new@example.com: ${code}`);

    await page.getByRole('button', {name: 'Demo sign-in'}).click();
    await expect(app.getByText('Elphinstone North')).toBeVisible({
      timeout: 30_000,
    });
  } finally {
    dev.interrupt();
    await dev.closed;
    await database.drop();
  }
  expect(dev.output).not.toMatch(/error/i);
});

test('npm run dev says what to set when there is no PostgreSQL', async () => {
  const emptyFolder = encodeURIComponent(test.info().project.outputDir);
  const dev = runDev({
    DATABASE_URL: `postgresql:///leadline?host=${emptyFolder}`,
  });

  expect(await dev.closed).toEqual([1, null]);
  expect(dev.output).toMatch(
    /^Could not connect to PostgreSQL.*\nStart it, or set DATABASE_URL=.*\n$/,
  );
});
