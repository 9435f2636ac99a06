import type { ComponentType } from 'react';

/** Positions are in points from the surface's top left corner. */
export interface PointerSample {
  pointerId: number;
  x: number;
  y: number;
  /** `false` for a stylus and a mouse. */
  isFinger: boolean;
  /** From 0 to 1; `null` if the pointer does not measure it. */
  pressure: number | null;
}

export interface WheelStep {
  x: number;
  y: number;
  deltaX: number;
  deltaY: number;
  /** Set by a trackpad pinch, and by a wheel with the Control key. */
  isZoom: boolean;
}

export interface PointerListener {
  pressPointer(sample: PointerSample): void;
  movePointer(sample: PointerSample): void;
  releasePointer(pointerId: number): void;
  /** The system has taken the pointer, for example because it is a palm. */
  cancelPointer(pointerId: number): void;
  turnWheel(step: WheelStep): void;
}

export interface PointerSurfaceProps {
  listener: PointerListener;
}

/** A transparent layer that fills its parent and reports each pointer on it separately. */
export type PointerSurface = ComponentType<PointerSurfaceProps>;
