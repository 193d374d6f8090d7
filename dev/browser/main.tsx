import {createRoot, type Root} from 'react-dom/client';
import {createBrowserAdapters} from './adapters/browser-adapters';
import {createDatabaseFiles} from './adapters/databases';
import {exposeControls} from './controls';

const ROOM_FOR_PANEL = '(min-width: 820px)';
/** A reload's old page lets go well within this time. */
const OTHER_TAB_AFTER_MS = 1000;

/** Resolves once no other tab runs the app, and keeps later tabs waiting. */
function becomeOnlyTab(): Promise<void> {
  return new Promise(resolve => {
    void navigator.locks.request('phone', () => {
      resolve();
      return new Promise(() => {});
    });
  });
}

async function showPhone(root: Root): Promise<void> {
  document.body.classList.add('phone');
  document.body.classList.toggle('framed', window.parent !== window);

  const notice = setTimeout(
    () =>
      root.render(
        <p className="other-tab" role="alert">
          Leadline is open in another tab. Close that one to go on here, or use
          a private window as a second phone.
        </p>,
      ),
    OTHER_TAB_AFTER_MS,
  );
  await becomeOnlyTab();
  clearTimeout(notice);

  // SQLite starts in its worker while the app's code loads.
  const databases = createDatabaseFiles();
  const adapters = createBrowserAdapters(databases);
  exposeControls({adapters, openDatabases: databases.opened});
  const [{App}] = await Promise.all([
    import('../../App'),
    ...[...document.fonts].map(font => font.load()),
  ]);
  root.render(<App adapters={adapters} />);

  // An installed app has all its code, so fetch the part that loads on first use before the
  // browser can go offline. Builds leave it, as benchmarks time that first use.
  if (import.meta.env.DEV) {
    requestIdleCallback(() => import('../../services/paperwork/pdf'));
  }
}

async function showWorkbench(root: Root): Promise<void> {
  const {Workbench} = await import('./panel/Workbench');
  root.render(<Workbench />);
}

const show =
  window.parent === window && matchMedia(ROOM_FOR_PANEL).matches
    ? showWorkbench
    : showPhone;
void show(createRoot(document.getElementById('root') as HTMLElement));
