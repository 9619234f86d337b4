import {lruMemoize} from '@reduxjs/toolkit';
import {shallowEqual} from 'react-redux';

// `shallowEqual` would first turn each of a long list's indexes into a string.
const haveSameMembers = (one: unknown, other: unknown) =>
  Array.isArray(one) && Array.isArray(other)
    ? one.length === other.length &&
      one.every((member, index) => member === other[index])
    : shallowEqual(one, other);

/** Options for a selector that returns its last array or object until a member of it changes. */
export const shallowEqualResult = {
  memoize: lruMemoize,
  memoizeOptions: {resultEqualityCheck: haveSameMembers},
};
