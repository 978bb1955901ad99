import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useLocation } from 'react-router';

/** Takes the focus after a navigation, so that Tab and screen readers start on the new page. */
export function PageHeading({ children }: { children: string }): ReactNode {
  const headingRef = useRef<HTMLHeadingElement>(null);
  const [isFirstPage] = useState(useLocation().key === 'default');
  useEffect(() => {
    if (!isFirstPage) headingRef.current?.focus({ preventScroll: true });
  }, [isFirstPage]);
  return (
    <h1 ref={headingRef} tabIndex={-1}>
      {children}
    </h1>
  );
}
