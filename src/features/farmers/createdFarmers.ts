/** Carries a new farmer's id from the Farmer Form back to the picker that opened it. */
type Listener = (farmerId: string) => void;

const listeners = new Set<Listener>();

export function subscribeToCreatedFarmers(listener: Listener): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export function publishCreatedFarmer(farmerId: string): void {
  listeners.forEach((listener) => listener(farmerId));
}
