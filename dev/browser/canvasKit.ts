/** Defined by canvaskit.js, which public/index.html loads. */
declare function CanvasKitInit(options: { locateFile(fileName: string): string }): Promise<unknown>;

/** Skia reads the global `CanvasKit` when its module is evaluated, so this must finish first. */
export async function loadCanvasKit(): Promise<void> {
  const CanvasKit = await CanvasKitInit({ locateFile: (fileName) => `/${fileName}` });
  Object.assign(globalThis, { CanvasKit });
}
