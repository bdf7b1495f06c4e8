/** Resolves in a later task, so that the JS thread can handle input and render in between. */
export function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}
