import type { Capabilities, CapabilityName } from '@media-control/services/model/capabilities';
import { invariant } from 'es-toolkit/util/invariant';

type MethodName<Capability> = {
  [Name in keyof Capability]-?: NonNullable<Capability[Name]> extends (options: never) => unknown ? Name : never;
}[keyof Capability];

/** The suite adds a stream's `signal`. */
type MethodOptions<Method> = Method extends (options: infer Options) => unknown
  ? Options extends { signal: AbortSignal }
    ? Omit<Options, 'signal'>
    : Options & object
  : never;

/** The argument of every method of `Capability`, the optional ones included. It is `{}` for a method without one. */
export type Examples<Capability> = {
  [Name in MethodName<Capability>]: MethodOptions<NonNullable<Capability[Name]>>;
};

/** Each factory reads the ids that it needs from a healthy server. */
export type ExampleFactories = {
  [Name in CapabilityName]: (
    capability: Capabilities[Name],
  ) => Examples<Capabilities[Name]> | Promise<Examples<Capabilities[Name]>>;
};

export function getFirstItem<Item>(items: Item[], predicate: (item: Item) => boolean = () => true): Item {
  const item = items.find(predicate);
  invariant(item, `None of the fake server's ${items.length} items suits the example`);
  return item;
}
