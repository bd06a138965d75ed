/** The phone's notification centre as a list. `answer` is what the person will say when asked. */
export function createMemoryAlerts({ status = 'granted', answer = 'granted' } = {}) {
  const waiting = new Map();
  const alerts = {
    status,
    waiting,
    askCount: 0,
    scheduleCount: 0,
    mostWaiting: 0,
    permission: async () => alerts.status,
    async ask() {
      alerts.askCount += 1;
      return (alerts.status = answer);
    },
    pending: async () => [...waiting.values()],
    async schedule(alert) {
      waiting.set(alert.id, alert);
      alerts.scheduleCount += 1;
      alerts.mostWaiting = Math.max(alerts.mostWaiting, waiting.size);
    },
    withdraw: async (id) => void waiting.delete(id),
  };
  return alerts;
}
