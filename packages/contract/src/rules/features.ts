import {DEFAULT_FEATURES, type Feature} from '../wire/features';

export const hasFeature = (
  {features}: {features?: readonly string[] | null},
  feature: Feature,
) => (features ?? DEFAULT_FEATURES).some(offered => offered === feature);
