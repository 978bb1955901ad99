import { useEffect, useState, useSyncExternalStore } from 'react';
import type { PermissionName } from '../../../mobile/src/native/services';
import { switches } from '../sharedState';
import { API_URL, IS_STAND_IN_API } from '../urls';
import { useSimulatedMinute } from '../useSimulatedMinute';
import { ChoiceField, InputField, Section } from './fields';

const API_MODE_URL = `${API_URL}/stand-in/mode`;

const PERMISSION_LABELS: [PermissionName, string][] = [
  ['location', 'Location'],
  ['camera', 'Camera'],
  ['photos', 'Photos'],
  ['notifications', 'Notifications'],
];

function ApiModeField() {
  const [mode, setMode] = useState<string | null>(null);

  function requestMode(init?: RequestInit): void {
    fetch(API_MODE_URL, init)
      .then((response) => response.json() as Promise<{ mode: string }>)
      .then(
        (body) => setMode(body.mode),
        () => setMode(null),
      );
  }

  useEffect(() => requestMode(), []);

  return (
    <ChoiceField
      label="Stand-in API"
      value={mode}
      options={[
        ['normal', 'Normal'],
        ['slow', 'Slow'],
        ['offline', 'Offline'],
        ['refusing', 'Refusing'],
      ]}
      onChange={(value) =>
        requestMode({
          method: 'PUT',
          headers: { 'Content-Type': 'application/json' },
          body: JSON.stringify({ mode: value }),
        })
      }
    />
  );
}

export function NetworkSection() {
  const { network } = useSyncExternalStore(switches.subscribe, switches.get);
  return (
    <Section title="Network">
      <ChoiceField
        label="Connection"
        value={network}
        options={
          [
            ['wifi', 'Wi-Fi'],
            ['cellular', 'Cellular'],
            ['offline', 'Offline'],
          ] as const
        }
        onChange={(value) => switches.update({ network: value })}
      />
      {IS_STAND_IN_API && <ApiModeField />}
    </Section>
  );
}

export function PermissionSection() {
  const { permissions, permissionAnswer } = useSyncExternalStore(switches.subscribe, switches.get);
  return (
    <Section title="Permissions">
      {PERMISSION_LABELS.map(([name, label]) => (
        <ChoiceField
          key={name}
          label={label}
          value={permissions[name]}
          options={
            [
              ['requestable', 'Ask'],
              ['granted', 'Granted'],
              ['refused', 'Refused'],
            ] as const
          }
          onChange={(status) =>
            switches.update({ permissions: { ...permissions, [name]: status } })
          }
        />
      ))}
      <ChoiceField
        label="When asked"
        value={permissionAnswer}
        options={
          [
            ['granted', 'Allow'],
            ['refused', 'Refuse'],
          ] as const
        }
        onChange={(value) => switches.update({ permissionAnswer: value })}
      />
    </Section>
  );
}

export function StorageSection() {
  const { database } = useSyncExternalStore(switches.subscribe, switches.get);
  return (
    <Section title="Storage">
      <ChoiceField
        label="Database"
        value={database}
        options={
          [
            ['working', 'Working'],
            ['stalled', 'Stalled'],
            ['failing', 'Failing'],
          ] as const
        }
        onChange={(value) => switches.update({ database: value })}
      />
    </Section>
  );
}

export function ClockSection() {
  // Swedish formats local time in the ISO order that the input needs.
  const localTime = useSimulatedMinute().toLocaleString('sv').replace(' ', 'T').slice(0, 16);
  return (
    <Section title="Clock">
      <InputField
        label="Local time"
        type="datetime-local"
        value={localTime}
        onCommit={(text) => switches.update({ clockOffsetMs: Date.parse(text) - Date.now() })}
      />
      <div className="actions">
        <button onClick={() => switches.update({ clockOffsetMs: 0 })}>Use the real time</button>
      </div>
    </Section>
  );
}

export function InstallSection({ getPhoneWindow }: { getPhoneWindow: () => Window | null }) {
  const { platform, appVersion, deviceLanguageTag } = useSyncExternalStore(
    switches.subscribe,
    switches.get,
  );
  return (
    <Section title="Install (read at launch)">
      <ChoiceField
        label="Platform"
        value={platform}
        options={
          [
            ['ios', 'iOS'],
            ['android', 'Android'],
          ] as const
        }
        onChange={(value) => switches.update({ platform: value })}
      />
      <InputField
        label="App version"
        type="text"
        value={appVersion}
        onCommit={(text) => switches.update({ appVersion: text })}
      />
      <InputField
        label="Device language"
        type="text"
        value={deviceLanguageTag}
        onCommit={(text) => switches.update({ deviceLanguageTag: text })}
      />
      <div className="actions">
        <button onClick={() => getPhoneWindow()?.location.reload()}>Kill and relaunch</button>
        <button onClick={() => void getPhoneWindow()?.vieiroPreview.resetInstall()}>
          Reset install
        </button>
      </div>
    </Section>
  );
}
