import {type ReactElement, useState} from 'react';
import mark from '../../../ios/Leadline/Images.xcassets/LaunchMark.imageset/LaunchMark@2x.png';
import {AccountTools} from './AccountTools';
import {DeviceSwitches} from './DeviceSwitches';
import {Inbox} from './Inbox';
import {PhoneFrame} from './PhoneFrame';
import {Reminders} from './Reminders';
import './workbench.css';

export function Workbench(): ReactElement {
  const [launches, setLaunches] = useState(0);
  return (
    <main className="workbench">
      <link rel="icon" href={mark} />
      <PhoneFrame key={launches} />
      <aside className="panel" aria-label="Development tools">
        <header>
          <img src={mark} alt="" />
          <div>
            <h1>Leadline</h1>
            <p>The phone app, running against your local server.</p>
          </div>
        </header>
        <AccountTools relaunch={() => setLaunches(launches + 1)} />
        <Inbox />
        <DeviceSwitches />
        <Reminders />
      </aside>
    </main>
  );
}
