import { createContext, use, type Context } from 'react';

/** Creates a context without a default, and the hook that reads it. */
export function createRequiredContext<Value>(name: string): [Context<Value | null>, () => Value] {
  const RequiredContext = createContext<Value | null>(null);
  RequiredContext.displayName = name;

  function useRequiredContext(): Value {
    const value = use(RequiredContext);
    if (value === null) throw new Error(`${name} has no provider above this component`);
    return value;
  }
  return [RequiredContext, useRequiredContext];
}
