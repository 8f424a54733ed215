import {
  createContext,
  useContext,
  useEffect,
  useSyncExternalStore,
  type ReactElement,
  type ReactNode,
} from 'react';

import { gradeNeedsPro, HARDEST_FREE_GRADE, type Grade } from '@/core/syllabus/grades';
import { onForegroundChange } from '@/platform/foreground';
import { useLearner, type Records } from '@/records';

import { createService } from './local-service';
import { openShop, type Shop, type ShopState } from './shop';

const ShopContext = createContext<Shop | undefined>(undefined);

export function startShop(records: Records): Promise<Shop> {
  return openShop(createService(records), records);
}

export function ShopProvider({
  shop,
  children,
}: {
  shop: Shop;
  children: ReactNode;
}): ReactElement {
  useEffect(() => {
    void shop.refresh();
    const stops = [
      shop.service.onChange(() => void shop.refresh()),
      onForegroundChange((inForeground) => inForeground && void shop.refresh()),
    ];
    return () => stops.forEach((stop) => stop());
  }, [shop]);
  return <ShopContext value={shop}>{children}</ShopContext>;
}

export function useShop(): Shop {
  const shop = useContext(ShopContext);
  if (!shop) throw new Error('The shop is used outside its provider');
  return shop;
}

export function useShopState(): ShopState {
  const { subscribe, state } = useShop();
  return useSyncExternalStore(subscribe, state);
}

export function useIsPro(): boolean {
  return useShopState().pro.active;
}

/** The learner's grade, or the nearest free one while that is locked. The choice itself is kept. */
export function useChosenGrade(): Grade {
  const { grade } = useLearner();
  return !useIsPro() && gradeNeedsPro(grade) ? HARDEST_FREE_GRADE : grade;
}
