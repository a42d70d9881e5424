import {
  EditPurchaseScreen,
  NewPurchaseScreen,
  RepeatPurchaseScreen,
} from '@/screens/purchases/PurchaseFormScreen';
import { PurchaseScreen } from '@/screens/purchases/PurchaseScreen';
import { PurchasesScreen } from '@/screens/purchases/PurchasesScreen';
import { ReceiveScreen } from '@/screens/purchases/ReceiveScreen';
import type { RouteTable } from './route';

export const purchasesRoutes = {
  purchases: {
    path: 'purchases',
    title: 'purchases.title',
    screen: PurchasesScreen,
    needs: ['purchases', 'finance'],
    module: { icon: 'cart', group: 'materials' },
  },
  newPurchase: {
    path: 'purchases/new',
    title: 'purchases.add',
    screen: NewPurchaseScreen,
    needs: ['purchases'],
  },
  purchase: {
    path: 'purchases/:purchaseId',
    title: 'purchases.one',
    screen: PurchaseScreen,
    needs: ['purchases', 'finance'],
  },
  editPurchase: {
    path: 'purchases/:purchaseId/edit',
    title: 'purchases.edit',
    screen: EditPurchaseScreen,
    needs: ['purchases'],
  },
  repeatPurchase: {
    path: 'purchases/:purchaseId/again',
    title: 'purchases.add',
    screen: RepeatPurchaseScreen,
    needs: ['purchases'],
  },
  receivePurchase: {
    path: 'purchases/:purchaseId/receive',
    title: 'purchases.receive',
    screen: ReceiveScreen,
    needs: ['purchases'],
  },
} satisfies RouteTable;
