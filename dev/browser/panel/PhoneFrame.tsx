import type {ReactElement} from 'react';
import './phone-frame.css';
import {useDevice} from './use-device';

/** In a window of its own, the app measures a phone's screen and its modals stay on it. */
export function PhoneFrame(): ReactElement {
  const {airplaneMode} = useDevice();
  return (
    <div className="phone-frame">
      <iframe title="Leadline" src="/" />
      <div className="island">{airplaneMode && 'Airplane mode'}</div>
      <div className="home-bar" />
    </div>
  );
}
