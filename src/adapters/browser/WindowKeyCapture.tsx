import { useEffect } from 'react';
import { captureKey } from '../../../protocol/keyCapture';
import type { KeyCaptureProps } from '../../ports/KeyCapture';

export function WindowKeyCapture({ onKey }: KeyCaptureProps) {
  useEffect(() => {
    const handleKeyDown = (event: KeyboardEvent) => {
      const key = captureKey(event);
      // Space and Enter must not also press the focused button.
      if (event.defaultPrevented) event.stopPropagation();
      if (key !== null) onKey(key);
    };
    window.addEventListener('keydown', handleKeyDown, true);
    return () => window.removeEventListener('keydown', handleKeyDown, true);
  }, [onKey]);
  return null;
}
