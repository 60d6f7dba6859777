/** `1:30`. */
export function formatClock(totalSec: number): string {
  const wholeSec = Math.max(0, Math.floor(totalSec));
  return `${Math.floor(wholeSec / 60)}:${String(wholeSec % 60).padStart(2, '0')}`;
}
