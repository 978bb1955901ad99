import { useRef, useState, useSyncExternalStore } from 'react';
import { switches } from '../sharedState';
import { ChoiceField, Section } from './fields';
import { LogSection } from './LogSection';
import { PositionSection } from './PositionSection';
import {
  ClockSection,
  InstallSection,
  NetworkSection,
  PermissionSection,
  StorageSection,
} from './switchSections';

const SCREEN_SIZES = [
  [{ width: 320, height: 568 }, '320'],
  [{ width: 360, height: 740 }, '360'],
  [{ width: 390, height: 844 }, '390'],
  [{ width: 430, height: 932 }, '430'],
] as const;

const TEXT_SCALES = [1, 1.3, 1.5, 2].map((scale) => [scale, `${scale * 100}%`] as const);

export function Shell() {
  const phoneRef = useRef<HTMLIFrameElement>(null);
  const [screenSize, setScreenSize] = useState<{ width: number; height: number }>(
    SCREEN_SIZES[2][0],
  );
  const [colorScheme, setColorScheme] = useState('light');
  const { textScale } = useSyncExternalStore(switches.subscribe, switches.get);
  const getPhoneWindow = () => phoneRef.current?.contentWindow ?? null;

  return (
    <main className="shell">
      <div className="phone-frame">
        {/* An iframe's color-scheme sets prefers-color-scheme inside it. */}
        <iframe ref={phoneRef} title="Phone" src="./" style={{ ...screenSize, colorScheme }} />
      </div>
      <aside className="panel">
        <h1>Vieiro preview</h1>
        <NetworkSection />
        <PositionSection />
        <PermissionSection />
        <ClockSection />
        <StorageSection />
        <Section title="Display">
          <ChoiceField
            label="Width (pt)"
            value={screenSize}
            options={SCREEN_SIZES}
            onChange={setScreenSize}
          />
          <ChoiceField
            label="Text size"
            value={textScale}
            options={TEXT_SCALES}
            onChange={(value) => switches.update({ textScale: value })}
          />
          <ChoiceField
            label="System theme"
            value={colorScheme}
            options={[
              ['light', 'Light'],
              ['dark', 'Dark'],
            ]}
            onChange={setColorScheme}
          />
        </Section>
        <InstallSection getPhoneWindow={getPhoneWindow} />
        <LogSection
          onPressNotification={(id) => getPhoneWindow()?.vieiroPreview.pressNotification(id)}
        />
      </aside>
    </main>
  );
}
