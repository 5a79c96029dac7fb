/** An immutable value that components read with `useSyncExternalStore`. */
export class Store<Value> {
  private value: Value;
  private readonly listeners = new Set<() => void>();

  constructor(initialValue: Value) {
    this.value = initialValue;
  }

  getValue = (): Value => this.value;

  subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  protected setValue(value: Value): void {
    this.value = value;
    this.listeners.forEach(listener => listener());
  }
}
