import { useEffect, useRef } from 'react';
import type {
  PointerListener,
  PointerSample,
  PointerSurfaceProps,
} from '../../ports/PointerSurface';

function observePointers(element: HTMLElement, listener: PointerListener, signal: AbortSignal) {
  function addListener<Type extends keyof HTMLElementEventMap>(
    type: Type,
    handleEvent: (event: HTMLElementEventMap[Type]) => void,
  ) {
    element.addEventListener(type, handleEvent, { signal, passive: false });
  }

  function getPosition({ clientX, clientY }: MouseEvent) {
    const { x, y } = element.getBoundingClientRect();
    return { x: clientX - x, y: clientY - y };
  }

  const createSample = (event: PointerEvent): PointerSample => ({
    ...getPosition(event),
    pointerId: event.pointerId,
    isFinger: event.pointerType === 'touch',
    pressure: event.pointerType === 'pen' && event.pressure > 0 ? event.pressure : null,
  });

  addListener('pointerdown', (event) => {
    if (event.button !== 0) return;
    element.setPointerCapture(event.pointerId);
    listener.pressPointer(createSample(event));
  });
  addListener('pointermove', (event) => {
    // A stylus is sampled several times per frame. Safari reports only the last sample before 18.2.
    const samples = (event as Partial<PointerEvent>).getCoalescedEvents?.() ?? [];
    for (const sample of samples.length > 0 ? samples : [event]) {
      listener.movePointer({ ...createSample(sample), pointerId: event.pointerId });
    }
  });
  addListener('pointerup', (event) => listener.releasePointer(event.pointerId));
  addListener('pointercancel', (event) => listener.cancelPointer(event.pointerId));
  addListener('wheel', (event) => {
    event.preventDefault();
    const { deltaX, deltaY, ctrlKey } = event;
    listener.turnWheel({ ...getPosition(event), deltaX, deltaY, isZoom: ctrlKey });
  });
  // Safari would take quick strokes for Scribble, and a held pen would open the context menu.
  addListener('touchstart', (event) => event.preventDefault());
  addListener('contextmenu', (event) => event.preventDefault());
}

export function DomPointerSurface({ listener }: PointerSurfaceProps) {
  const elementRef = useRef<HTMLDivElement>(null);
  useEffect(() => {
    const controller = new AbortController();
    if (elementRef.current) observePointers(elementRef.current, listener, controller.signal);
    return () => controller.abort();
  }, [listener]);
  return (
    <div
      ref={elementRef}
      style={{
        position: 'absolute',
        inset: 0,
        cursor: 'crosshair',
        touchAction: 'none',
        userSelect: 'none',
        WebkitUserSelect: 'none',
      }}
    />
  );
}
