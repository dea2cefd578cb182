import { useState, useSyncExternalStore, type ReactNode } from 'react';
import { Path, type PathProps } from 'react-native-svg';

interface LiveValue<Value> {
  get: () => Value;
  set: (value: Value) => void;
  watch: (onChange: () => void) => () => void;
}

function liveValue<Value>(value: Value): LiveValue<Value> {
  const watchers = new Set<() => void>();
  return {
    get: () => value,
    set(next) {
      value = next;
      watchers.forEach(onChange => onChange());
    },
    watch(onChange) {
      watchers.add(onChange);
      return () => watchers.delete(onChange);
    },
  };
}

export function useLiveValue<Value>(initial: Value): LiveValue<Value> {
  return useState(() => liveValue(initial))[0];
}

/** A browser's gestures already run on React's thread. */
export function callFromGesture<Value>(callback: (value: Value) => void, value: Value): void {
  callback(value);
}

interface Props<Value> extends PathProps {
  value: LiveValue<Value>;
  pathOf: (value: Value) => string;
}

/** Only this path is rendered again as the gesture's value changes. */
export function LivePath<Value>({ value, pathOf, ...pen }: Props<Value>): ReactNode {
  return <Path {...pen} d={pathOf(useSyncExternalStore(value.watch, value.get))} />;
}
