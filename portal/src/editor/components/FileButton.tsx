import type { LucideIcon } from 'lucide-react';
import { useRef, type ReactNode } from 'react';
import { Button } from '../../components/Button';

interface FileButtonProps {
  icon: LucideIcon;
  accept?: string;
  isBusy: boolean;
  onSelect: (files: File[]) => void;
  children: string;
}

export function FileButton({ accept, onSelect, ...buttonProps }: FileButtonProps): ReactNode {
  const inputRef = useRef<HTMLInputElement>(null);
  return (
    <>
      <Button variant="secondary" onClick={() => inputRef.current?.click()} {...buttonProps} />
      <input
        ref={inputRef}
        type="file"
        accept={accept}
        multiple
        hidden
        onChange={({ target }) => {
          if (target.files?.length) onSelect([...target.files]);
          // Without this, choosing the same file again fires no event.
          target.value = '';
        }}
      />
    </>
  );
}

export function buildFormData(fieldName: string, files: File[]): FormData {
  const formData = new FormData();
  for (const file of files) formData.append(fieldName, file);
  return formData;
}
