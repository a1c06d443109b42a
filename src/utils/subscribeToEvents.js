/** Registers `handlers` by event name, and returns a function that removes them. */
export function subscribeToEvents(events, handlers) {
  const entries = Object.entries(handlers);
  entries.forEach(([name, handler]) => events.on(name, handler));
  return () => entries.forEach(([name, handler]) => events.off(name, handler));
}
