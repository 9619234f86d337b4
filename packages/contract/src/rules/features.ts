import type {Employee} from '../wire/company';
import {DEFAULT_FEATURES, type Feature} from '../wire/features';

export const hasFeature = (
  {features}: Pick<Employee, 'features'>,
  feature: Feature,
) => (features ?? DEFAULT_FEATURES).some(offered => offered === feature);
