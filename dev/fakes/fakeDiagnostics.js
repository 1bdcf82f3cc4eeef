export function createFakeDiagnostics() {
  const events = [];
  return {
    events,
    async report(event) {
      events.push(event);
    },
  };
}
