import type {ScreenProps} from '@companion/core';
import {useNavigation} from '@react-navigation/native';

export const useStackNavigation = () =>
  useNavigation<ScreenProps<'RequestDetail'>['navigation']>();
