import type {ReactElement} from 'react';
import {PASS_STORE_MODES} from '../../local-pass-store';
import {CAMERA_STATES, device, type DeviceState} from '../device';
import {useDevice} from './use-device';

interface ToggleProps {
  label: string;
  name: 'airplaneMode' | 'diskFull';
}

function Toggle({label, name}: ToggleProps): ReactElement {
  const isOn = useDevice()[name];
  return (
    <label className="row">
      {label}
      <input
        type="checkbox"
        role="switch"
        checked={isOn}
        onChange={() => device.change({[name]: !isOn})}
      />
    </label>
  );
}

interface ChoiceProps<Name extends keyof DeviceState> {
  label: string;
  name: Name;
  options: ReadonlyArray<DeviceState[Name] & string>;
}

function Choice<Name extends keyof DeviceState>({
  label,
  name,
  options,
}: ChoiceProps<Name>): ReactElement {
  const chosen = useDevice()[name];
  return (
    <div className="row">
      {label}
      <div className="segments" role="radiogroup" aria-label={label}>
        {options.map(option => (
          <label key={option}>
            <input
              type="radio"
              name={name}
              checked={option === chosen}
              onChange={() => device.change({[name]: option})}
            />
            {option}
          </label>
        ))}
      </div>
    </div>
  );
}

export function DeviceSwitches(): ReactElement {
  return (
    <section>
      <h2>This phone</h2>
      <Toggle label="Airplane mode" name="airplaneMode" />
      <Toggle label="Disk full" name="diskFull" />
      <Choice label="Camera" name="camera" options={CAMERA_STATES} />
      <Choice
        label="Notifications"
        name="notifications"
        options={['unasked', 'granted', 'denied']}
      />
      <Choice label="Pass store" name="passStore" options={PASS_STORE_MODES} />
    </section>
  );
}
