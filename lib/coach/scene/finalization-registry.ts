/**
 * Never runs a cleanup callback. three uses one only to forget geometries and textures that were
 * garbage collected, and the scene's own live as long as its renderer.
 */
class InertFinalizationRegistry {
  readonly [Symbol.toStringTag] = 'FinalizationRegistry';

  register(): void {}

  unregister(): boolean {
    return false;
  }
}

/** The constructor of three's WebGLRenderer needs this global, which Hermes does not provide. */
export function polyfillFinalizationRegistry(): void {
  globalThis.FinalizationRegistry ??= InertFinalizationRegistry as FinalizationRegistryConstructor;
}
