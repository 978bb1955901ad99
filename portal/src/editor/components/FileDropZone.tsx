import clsx from 'clsx';
import { useState, type DragEvent, type ReactNode } from 'react';
import styles from './FileDropZone.module.css';

interface FileDropZoneProps {
  /** While true, a drop is refused. */
  isBusy: boolean;
  onDrop: (files: File[]) => void;
  className?: string;
  children: ReactNode;
}

export function FileDropZone({
  isBusy,
  onDrop,
  className,
  children,
}: FileDropZoneProps): ReactNode {
  const [isActive, setIsActive] = useState(false);

  function handleDragOver(event: DragEvent): void {
    if (!event.dataTransfer.types.includes('Files')) return;
    event.preventDefault();
    event.dataTransfer.dropEffect = isBusy ? 'none' : 'copy';
    setIsActive(!isBusy);
  }

  function handleDrop(event: DragEvent): void {
    setIsActive(false);
    if (event.dataTransfer.files.length === 0) return;
    event.preventDefault();
    onDrop([...event.dataTransfer.files]);
  }

  return (
    <div
      className={clsx(styles.zone, isActive && styles.active, className)}
      onDragOver={handleDragOver}
      onDragLeave={() => setIsActive(false)}
      onDrop={handleDrop}
    >
      {children}
    </div>
  );
}
