import { createContext, useContext, useEffect, type ReactElement, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { gradeNeedsPro, HARDEST_FREE_GRADE, type Grade } from '@/core/syllabus/grades';
import { onForegroundChange } from '@/platform/foreground';
import { useLearner, type Records } from '@/records';

import { createService } from './local-service';
import { openShop, type Shop, type ShopState } from './shop';

/** One long timer would miss a plan's end, since timers stand still while a device sleeps. */
const CLOCK_WATCH_MS = 60_000;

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

  const hasPlan = useStore(shop.store, ({ pro }) => pro.productId !== null);
  useEffect(() => {
    if (!hasPlan) return;
    const timer = setInterval(() => shop.isOutdated() && void shop.refresh(), CLOCK_WATCH_MS);
    return () => clearInterval(timer);
  }, [shop, hasPlan]);

  return <ShopContext value={shop}>{children}</ShopContext>;
}

export function useShop(): Shop {
  const shop = useContext(ShopContext);
  if (!shop) throw new Error('The shop is used outside its provider');
  return shop;
}

export function useShopState(): ShopState {
  return useStore(useShop().store);
}

export function useIsPro(): boolean {
  return useStore(useShop().store, ({ pro }) => pro.active);
}

/** The learner's grade, or the nearest free one while that is locked. The choice itself is kept. */
export function useChosenGrade(): Grade {
  const { grade } = useLearner();
  return !useIsPro() && gradeNeedsPro(grade) ? HARDEST_FREE_GRADE : grade;
}
