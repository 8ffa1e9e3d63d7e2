import {useEffect, useRef, useState} from 'react';
import {buildPhoneUrl} from '../phoneUrl.js';
import {saveAccountingBehavior} from '../toolsClient.js';
import {DeviceSections} from './DeviceSections.jsx';
import {CheckboxField, Section, SelectField} from './fields.jsx';

const SELECTED_EMAIL_KEY = 'selectedEmail';
const BEHAVIOR_OPTIONS = {
  accept: 'Accepts orders',
  refuse: 'Refuses orders',
  timeout: 'Times out',
};

/** Renders again whenever the phone in the iframe reports a change. */
function usePhoneControls(frameRef) {
  const [snapshot, setSnapshot] = useState({});
  useEffect(() => {
    const updateSnapshot = () =>
      setSnapshot({controls: frameRef.current.contentWindow.phoneControls});
    window.addEventListener('phonechange', updateSnapshot);
    return () => window.removeEventListener('phonechange', updateSnapshot);
  }, [frameRef]);
  return snapshot.controls;
}

export function PreviewPage({environment}) {
  const {storageId, logins} = environment;
  const frameRef = useRef(null);
  const controls = usePhoneControls(frameRef);
  const [email, setEmail] = useState(
    sessionStorage.getItem(SELECTED_EMAIL_KEY),
  );
  const [launchCount, setLaunchCount] = useState(0);
  const [behavior, setBehavior] = useState(environment.accountingBehavior);
  const [isDark, setIsDark] = useState(false);
  const [isSmall, setIsSmall] = useState(false);

  const login = logins.find(candidate => candidate.email === email);
  const phoneUrl = login
    ? buildPhoneUrl({storageId: `${storageId}-${email}`, setup: {login}})
    : buildPhoneUrl({storageId});

  function selectPhone(nextEmail) {
    sessionStorage.setItem(SELECTED_EMAIL_KEY, nextEmail);
    setEmail(nextEmail);
    setLaunchCount(launchCount + 1);
  }

  async function changeBehavior(nextBehavior) {
    setBehavior(nextBehavior);
    await saveAccountingBehavior(nextBehavior);
  }

  return (
    <main>
      <iframe
        key={launchCount}
        ref={frameRef}
        title="Phone"
        src={phoneUrl}
        data-dark={isDark}
        data-small={isSmall}
      />
      <aside>
        <h1>Routebook preview</h1>
        <Section title="Test logins, each on its own phone">
          <div className="logins">
            <button aria-pressed={!login} onClick={() => selectPhone('')}>
              No account <small>Sign-in or free mode</small>
            </button>
            {logins.map(candidate => (
              <button
                key={candidate.email}
                aria-pressed={candidate === login}
                title={`${candidate.email}, password ${candidate.password}`}
                onClick={() => selectPhone(candidate.email)}>
                {candidate.name} <small>{candidate.role}</small>
              </button>
            ))}
          </div>
        </Section>
        <Section title="Accounting">
          <SelectField
            label="Behavior"
            value={behavior}
            options={BEHAVIOR_OPTIONS}
            onChange={changeBehavior}
          />
        </Section>
        <Section title="Phone">
          <CheckboxField
            label="Dark mode"
            isChecked={isDark}
            onChange={setIsDark}
          />
          <CheckboxField
            label="Small screen (320 dp)"
            isChecked={isSmall}
            onChange={setIsSmall}
          />
          <button
            onClick={() => frameRef.current.contentWindow.location.reload()}>
            Restart the app
          </button>
        </Section>
        {controls && <DeviceSections controls={controls} />}
      </aside>
    </main>
  );
}
