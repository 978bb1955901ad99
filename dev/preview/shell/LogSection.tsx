import { useSyncExternalStore } from 'react';
import type { LogEntry } from '../control';
import { log, switches } from '../sharedState';
import { ChoiceField, Section } from './fields';

interface LogProps {
  onPressNotification: (notificationId: string) => void;
}

function LogEntryText({ entry, onPressNotification }: LogProps & { entry: LogEntry }) {
  switch (entry.kind) {
    case 'link':
      return (
        <>
          Opened{' '}
          <a href={entry.url} target="_blank" rel="noreferrer">
            {entry.url}
          </a>
        </>
      );
    case 'sharedText':
      return <>Shared “{entry.text}”</>;
    case 'sharedFile':
      return (
        <>
          Shared{' '}
          <a href={entry.uri} download={entry.path.split('/').pop()}>
            {entry.path}
          </a>
        </>
      );
    case 'permissionRequest':
      return <>Asked for the {entry.name} permission</>;
    case 'systemSettings':
      return <>Opened the system settings</>;
    case 'notification':
      return (
        <button onClick={() => onPressNotification(entry.notification.id)}>
          <strong>{entry.notification.title}</strong> {entry.notification.body}
        </button>
      );
  }
}

export function LogSection({ onPressNotification }: LogProps) {
  const { entries } = useSyncExternalStore(log.subscribe, log.get);
  const { hasHandlerApps } = useSyncExternalStore(switches.subscribe, switches.get);
  const items = entries.map((entry, index) => (
    <li key={index}>
      <LogEntryText entry={entry} onPressNotification={onPressNotification} />
    </li>
  ));
  return (
    <Section title="Links, shares and notifications">
      <ChoiceField
        label="Links and shares"
        value={hasHandlerApps}
        options={[
          [true, 'Open'],
          [false, 'Fail'],
        ]}
        onChange={(value) => switches.update({ hasHandlerApps: value })}
      />
      <ul className="log">{items.length > 0 ? items.reverse() : <li>Nothing yet</li>}</ul>
    </Section>
  );
}
