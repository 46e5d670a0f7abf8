import { useEffect, useReducer } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import Spinner from '@/components/common/Spinner';

/** A screen whose code loads when it is first shown. React's `lazy` would keep the spinner up for at least 300 ms. */
export default function onDemand(load) {
  let Screen = null;

  return function OnDemand(props) {
    const [, render] = useReducer(count => count + 1, 0);
    const { showBoundary } = useErrorBoundary();
    const missing = Screen === null;

    useEffect(() => {
      if (missing) {
        load().then(loaded => {
          Screen = loaded.default;
          render();
        }, showBoundary);
      }
    }, [missing, showBoundary]);

    return missing ? <Spinner /> : <Screen {...props} />;
  };
}
