export function CameraNotice() {
  return null;
}
