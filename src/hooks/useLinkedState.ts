import { router } from 'expo-router';
import { useState } from 'react';

/**
 * A tab's state, which each link to the tab replaces through `applyLink`. `link` holds the route
 * parameters, all `undefined` when there is no link.
 */
export function useLinkedState<State extends object>(
  link: Record<string, string | undefined>,
  defaultState: State,
  applyLink: (state: State) => State,
): [State, (changes: Partial<State>) => void] {
  const linkKey = Object.values(link).some(Boolean) ? JSON.stringify(link) : null;
  const [appliedLinkKey, setAppliedLinkKey] = useState(linkKey);
  const [state, setState] = useState(() => (linkKey ? applyLink(defaultState) : defaultState));

  if (linkKey !== appliedLinkKey) {
    setAppliedLinkKey(linkKey);
    if (linkKey) setState(applyLink(state));
  }

  function updateState(changes: Partial<State>) {
    setState((current) => ({ ...current, ...changes }));
    // The tab stays mounted, so the same link would not apply again while its parameters remained.
    // A mount effect cannot clear them: `setParams` is lost there when the app starts on the link.
    if (!linkKey) return;
    const parameterNames = Object.keys(JSON.parse(linkKey));
    router.setParams(Object.fromEntries(parameterNames.map((name) => [name, undefined])));
  }

  return [state, updateState];
}
