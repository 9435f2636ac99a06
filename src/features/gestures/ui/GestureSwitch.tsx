export function GestureSwitch() {
  return null;
}
