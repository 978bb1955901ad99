import { createRoot } from 'react-dom/client';
import { Shell } from './Shell';
import './shell.css';

export function startShell(): void {
  createRoot(document.body.appendChild(document.createElement('div'))).render(<Shell />);
}
