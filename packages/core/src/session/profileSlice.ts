import {hasFeature, type Employee, type Feature} from '@companion/contract';
import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {RootState} from './store';

declare module './store' {
  interface RootState {
    profile: Employee;
  }
}

export const createProfileSlice = (initialState: Employee) =>
  createSlice({
    name: 'profile',
    initialState,
    reducers: {received: (_, {payload}: PayloadAction<Employee>) => payload},
  });

export const selectEmployee = ({profile}: RootState) => profile;

/** Whether the server offers any one of these now. */
export const selectHasFeature = (
  {profile}: RootState,
  ...features: readonly Feature[]
) => features.some(feature => hasFeature(profile, feature));

/** The same for something that may need no feature at all. */
export const selectIsOffered = (
  state: RootState,
  features: readonly Feature[] | undefined,
) => !features || selectHasFeature(state, ...features);
