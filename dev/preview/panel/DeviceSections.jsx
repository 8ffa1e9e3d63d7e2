import {DEFAULT_POSITION} from '../../adapters/deviceState.js';
import {downloadFile} from '../browserFiles.js';
import {CheckboxField, Section, SelectField} from './fields.jsx';

const CODE_PRESENTATION_MS = 1000;
const POSITION_TIMEOUT_MS = 10000;
const PERMISSION_OPTIONS = {
  undetermined: 'Not asked yet',
  granted: 'Granted',
  denied: 'Denied',
};

export function DeviceSections({controls}) {
  const state = controls.getState();

  function setPositionTimeout(isTimingOut) {
    controls.setState({
      position: isTimingOut ? null : DEFAULT_POSITION,
      positionDelayMs: isTimingOut ? POSITION_TIMEOUT_MS : 0,
    });
  }

  function presentCode(formData) {
    controls.setState({presentedCode: formData.get('code').trim()});
    setTimeout(
      () => controls.setState({presentedCode: null}),
      CODE_PRESENTATION_MS,
    );
  }

  return (
    <>
      <Section title="Connection and sensors">
        <CheckboxField
          label="Offline"
          isChecked={!state.isOnline}
          onChange={isOffline => controls.setOnline(!isOffline)}
        />
        <SelectField
          label="Location permission"
          value={state.locationPermission}
          options={PERMISSION_OPTIONS}
          onChange={locationPermission =>
            controls.setState({locationPermission})
          }
        />
        <CheckboxField
          label="Location times out"
          isChecked={state.position === null}
          onChange={setPositionTimeout}
        />
        <SelectField
          label="Camera permission"
          value={state.cameraPermission}
          options={PERMISSION_OPTIONS}
          onChange={cameraPermission => controls.setState({cameraPermission})}
        />
        <form action={presentCode}>
          <input
            name="code"
            aria-label="Barcode"
            placeholder="Barcode"
            required
          />
          <button>Show to camera</button>
        </form>
      </Section>
      <Section title="Shared from the phone">
        <ShareList shares={controls.records.shares} />
      </Section>
    </>
  );
}

function ShareList({shares}) {
  if (shares.length === 0) {
    return <p>Invoices, exports and invitations appear here.</p>;
  }
  return shares.map((share, index) =>
    share.bytes ? (
      <button key={index} onClick={() => downloadFile(share)}>
        {share.fileName}
      </button>
    ) : (
      <p key={index}>{share.message}</p>
    ),
  );
}
