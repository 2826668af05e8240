import { useEffect } from 'react';
import { create } from 'zustand';
import LoadingState from '@/components/ui/LoadingState';
import Screen from '@/components/ui/Screen';

/** Like React's `lazy` for a screen, but without the 300 ms for which Suspense holds back what has arrived. */
export function onDemand(load) {
  const useOutcome = create(() => ({}));
  const fetchScreen = () =>
    load().then(
      (module) => useOutcome.setState({ Loaded: module.default }),
      (error) => useOutcome.setState({ error }),
    );

  function OnDemand(props) {
    const { Loaded, error } = useOutcome();
    useEffect(() => {
      if (!Loaded) fetchScreen();
    }, [Loaded]);

    if (error) throw error;
    if (Loaded) return <Loaded {...props} />;
    return (
      <Screen centered>
        <LoadingState />
      </Screen>
    );
  }

  return Object.assign(OnDemand, { preload: fetchScreen });
}
