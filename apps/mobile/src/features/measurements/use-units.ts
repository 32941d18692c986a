import {
  AREA_UNITS,
  DISTANCE_UNITS,
  IMPERIAL_UNITS,
  METRIC_UNITS,
  type UnitPreference,
} from '@site-inspection/domain/units';
import { z } from 'zod';
import { useServices } from '../../services/context';
import { definePreference } from '../../sync/preferences';
import { usePreference } from '../auth/account-context';

const UNITS_PREFERENCE = definePreference(
  'units',
  z.object({ distance: z.enum(DISTANCE_UNITS), area: z.enum(AREA_UNITS) }).nullable(),
  null,
);

/** The units that the user chose last. At first, those of the phone's region. */
export function useUnits(): [UnitPreference, (units: UnitPreference) => void] {
  const { locale } = useServices();
  const [units, setUnits] = usePreference(UNITS_PREFERENCE);
  return [units ?? (locale.usesFeet ? IMPERIAL_UNITS : METRIC_UNITS), setUnits];
}
