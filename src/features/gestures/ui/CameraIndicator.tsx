export function CameraIndicator() {
  return null;
}
