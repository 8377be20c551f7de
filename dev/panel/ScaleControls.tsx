export function ScaleControls(_: { scale: unknown }): null {
  return null;
}
