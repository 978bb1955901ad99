import { useSyncExternalStore } from 'react';
import { DEFAULT_ACCURACY_M, type SimulatedPosition } from '../control';
import { switches } from '../sharedState';
import { ChoiceField, InputField, Section } from './fields';

const MINUTE_MS = 60_000;

const PRESETS: Record<string, SimulatedPosition> = {
  'Sarria (French Way)': { lat: 42.7773, lng: -7.4143 },
  'Morgade (mid-stage)': { lat: 42.7822, lng: -7.5213 },
  'Arzúa (shared stage)': { lat: 42.9265, lng: -8.1634 },
  'Lugo (Primitive Way)': { lat: 43.0097, lng: -7.5568 },
  'Pontevedra (Portuguese Way)': { lat: 42.431, lng: -8.6444 },
  'Santiago de Compostela': { lat: 42.8805, lng: -8.5457 },
  'Madrid (far from every route)': { lat: 40.4168, lng: -3.7038 },
};

function PositionFields({ position }: { position: SimulatedPosition }) {
  const updatePosition = (changes: Partial<SimulatedPosition>) =>
    switches.update({ position: { ...position, ...changes } });
  return (
    <>
      <InputField
        label="Latitude"
        type="number"
        value={position.lat}
        onCommit={(text) => updatePosition({ lat: Number(text) })}
      />
      <InputField
        label="Longitude"
        type="number"
        value={position.lng}
        onCommit={(text) => updatePosition({ lng: Number(text) })}
      />
      <InputField
        label="Accuracy (m)"
        type="number"
        value={position.accuracyM ?? DEFAULT_ACCURACY_M}
        onCommit={(text) => updatePosition({ accuracyM: Number(text) })}
      />
      <InputField
        label="Age (min)"
        type="number"
        value={(position.ageMs ?? 0) / MINUTE_MS}
        onCommit={(text) => updatePosition({ ageMs: Number(text) * MINUTE_MS })}
      />
    </>
  );
}

export function PositionSection() {
  const { position, isLocationEnabled } = useSyncExternalStore(switches.subscribe, switches.get);
  const presetName = Object.entries(PRESETS).find(
    ([, preset]) => preset.lat === position?.lat && preset.lng === position.lng,
  )?.[0];
  return (
    <Section title="Position">
      <ChoiceField
        label="Location services"
        value={isLocationEnabled}
        options={[
          [true, 'On'],
          [false, 'Off'],
        ]}
        onChange={(value) => switches.update({ isLocationEnabled: value })}
      />
      <label className="field">
        <span>Fix</span>
        <select
          value={position ? (presetName ?? 'custom') : 'none'}
          onChange={({ target }) => switches.update({ position: PRESETS[target.value] ?? null })}
        >
          <option value="none">None</option>
          {Object.keys(PRESETS).map((name) => (
            <option key={name}>{name}</option>
          ))}
          <option value="custom" hidden>
            Custom
          </option>
        </select>
      </label>
      {position && <PositionFields position={position} />}
    </Section>
  );
}
