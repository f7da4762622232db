import { readinessOf } from '#domain/catalog/setup';
import { useMenuDays } from '../../../hooks/useMenu';
import { useProducts } from '../../../hooks/useProducts';
import { useSettings } from '../../../hooks/useSettings';
import { useSlots } from '../../../hooks/useSlots';
import { useRiders } from '../../../hooks/useStaff';

/** Returns the kitchen's `readiness` by setup step, and `isIncomplete`, which is false while loading. */
export function useSetupStatus() {
  const kitchen = {
    business: useSettings('business').data,
    serviceArea: useSettings('serviceArea').data,
    slots: useSlots().data,
    products: useProducts().data,
    menuDays: useMenuDays().data,
    riders: useRiders().data,
  };
  if (Object.values(kitchen).includes(undefined)) return { isIncomplete: false };
  const readiness = readinessOf(kitchen);
  return { readiness, isIncomplete: Object.values(readiness).includes(false) };
}
