import { useCallback, useInsertionEffect, useRef } from "react";

/** Returns a function that keeps its identity and calls the latest `callback`. */
export default function useStableCallback(callback) {
  const callbackRef = useRef(callback);
  useInsertionEffect(() => {
    callbackRef.current = callback;
  });
  return useCallback((...parameters) => callbackRef.current(...parameters), []);
}
