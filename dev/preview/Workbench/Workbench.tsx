import { useEffect, useReducer, useState, type ReactElement } from 'react';

import iconUrl from '../../../App/Assets/Icon/icon.svg';
import type { FakeServices } from '../../FakeServices';
import type { PreviewWindow } from '../PreviewWindow';
import { MonitorControls } from './MonitorControls';
import { PhoneControls, type Display } from './PhoneControls';
import './Workbench.css';

const REFRESH_INTERVAL_MS = 500;

/** The app in a phone frame, beside controls for its stand-ins. */
export function Workbench(): ReactElement {
  const [fakes, setFakes] = useState<FakeServices>();
  const [display, setDisplay] = useState<Display>({ orientation: 'portrait', theme: 'light dark' });

  // The stand-ins are mutable and emit no events, so the panel reads them again after every
  // change that it makes, and periodically for the changes that the app makes.
  const [, refresh] = useReducer((count: number) => count + 1, 0);
  useEffect(() => {
    const timer = setInterval(refresh, REFRESH_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  const frameStyle = { colorScheme: display.theme };
  return (
    <div className="workbench">
      <main className="stage">
        <div className={`phone ${display.orientation}`}>
          <iframe
            title="Coilwatch"
            src={location.pathname}
            style={frameStyle}
            onLoad={({ currentTarget }) =>
              setFakes((currentTarget.contentWindow as PreviewWindow).fakeServices)
            }
          />
          {fakes?.appLifecycle.getState() === 'background' && (
            <p className="phone-cover">Coilwatch is in the background</p>
          )}
        </div>
      </main>
      <aside className="panel" aria-label="Simulator" onChange={refresh} onClick={refresh}>
        <header>
          <img src={iconUrl} alt="" />
          <div>
            <h1>Coilwatch preview</h1>
            <p>The phone and the monitors are simulated.</p>
          </div>
        </header>
        {fakes && (
          <>
            <PhoneControls fakes={fakes} display={display} onDisplayChange={setDisplay} />
            <MonitorControls fakes={fakes} />
          </>
        )}
      </aside>
    </div>
  );
}
