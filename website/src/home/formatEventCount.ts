/** "1 event", "3 events" */
export function formatEventCount(count: number): string {
  return count === 1 ? '1 event' : `${count} events`;
}
