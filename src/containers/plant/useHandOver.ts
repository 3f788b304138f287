import { buildHandOverMutations, isFinalHandOver } from '../../domain/plant/handOver';
import type { Order, OrderItem } from '../../domain/records';
import { useAppDispatch } from '../../store/hooks';
import { useSaveMutations } from '../../store/sync/syncHooks';
import { waitForLocalQueries } from '../../store/sync/syncThunks';
import { useStageMove } from '../orders/useStageMove';

/** The last items deliver the order, after its confirmation. Resolves with whether the hand-over was saved. */
export function useHandOver(): (order: Order, items: OrderItem[]) => Promise<boolean> {
  const dispatch = useAppDispatch();
  const moveStage = useStageMove();
  const saveMutations = useSaveMutations();

  return async (order, items) => {
    if (isFinalHandOver(order, items)) return moveStage(order, 'delivered');
    await saveMutations(buildHandOverMutations(order, items));
    // With an outdated order, Done on the route's stop would deliver the remaining items without asking.
    await dispatch(waitForLocalQueries());
    return true;
  };
}
