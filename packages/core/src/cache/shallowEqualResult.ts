import {lruMemoize} from '@reduxjs/toolkit';
import {shallowEqual} from 'react-redux';

/** Options for a selector that returns its last array or object until a member of it changes. */
export const shallowEqualResult = {
  memoize: lruMemoize,
  memoizeOptions: {resultEqualityCheck: shallowEqual},
};
