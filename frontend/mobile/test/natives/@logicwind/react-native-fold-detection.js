import { Fragment, useSyncExternalStore } from 'react';
import { createSignal } from '@/utils/signal';
import { phoneState } from '../../phoneState';

const hinge = phoneState('hinge', () => ({
  halfFold: null,
  moved: createSignal(),
}));

/** Plays the owner bending the phone: 'tabletop', 'book', or null for flat. */
export function setHalfFold(halfFold) {
  hinge.halfFold = halfFold;
  hinge.moved.emit();
}

export const FoldingFeatureProvider = Fragment;

export function useFoldingFeature() {
  const halfFold = useSyncExternalStore(
    hinge.moved.listen,
    () => hinge.halfFold,
  );
  return { isTableTop: halfFold === 'tabletop', isBook: halfFold === 'book' };
}
