export interface Option<Value> {
  value: Value;
  label: string;
}

/** The props of a control that chooses one of several values. */
export interface OptionsProps<Value> {
  options: readonly Option<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
}

export function createOptions<Value>(
  values: readonly Value[],
  getLabel: (value: Value) => string,
): Option<Value>[] {
  return values.map((value) => ({ value, label: getLabel(value) }));
}
