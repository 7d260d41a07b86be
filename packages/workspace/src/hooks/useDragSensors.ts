import { MouseSensor, TouchSensor, useSensor, useSensors } from '@dnd-kit/core';

const MOUSE_OPTIONS = { activationConstraint: { distance: 6 } };
const TOUCH_OPTIONS = { activationConstraint: { delay: 250, tolerance: 8 } };

/** The activation constraints leave a click to select and a swipe to scroll. */
export function useDragSensors() {
  return useSensors(useSensor(MouseSensor, MOUSE_OPTIONS), useSensor(TouchSensor, TOUCH_OPTIONS));
}
