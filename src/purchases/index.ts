export { PurchasesForbidden, type Offering, type Plan, type Pro } from './entitlement-service';
export {
  ShopProvider,
  startShop,
  useChosenGrade,
  useIsPro,
  useShop,
  useShopState,
} from './provider';
export type { Shop } from './shop';
